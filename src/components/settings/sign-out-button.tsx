import { Button } from '@/components/ui/button';
import { showDialog } from '@/components/ui/dialog';
import { useSignOut } from '@/hooks/use-auth';
import { useQueueCounts } from '@/hooks/use-queue';
import { formatCount } from '@/lib/text';

function confirmSignOut(unsentCount: number): Promise<boolean> {
  if (unsentCount === 0) {
    return showDialog({
      icon: 'log-out-outline',
      title: 'Sign out?',
      message: "You'll need a connection and a new email code to sign in again.",
      confirmLabel: 'Yes, sign out',
      isDestructive: true,
    });
  }
  return showDialog({
    icon: 'cloud-offline',
    title: `${formatCount(unsentCount, "action hasn't", "actions haven't")} been sent`,
    message: 'Your work stays on this phone, but nobody will see it until you sign in here again.',
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  });
}

export function SignOutButton() {
  const { unsentCount } = useQueueCounts();
  const signOut = useSignOut();

  async function requestSignOut() {
    if (await confirmSignOut(unsentCount)) signOut.mutate();
  }

  return (
    <Button
      label="Sign out"
      icon="log-out-outline"
      variant="destructive"
      size="regular"
      onPress={requestSignOut}
    />
  );
}
