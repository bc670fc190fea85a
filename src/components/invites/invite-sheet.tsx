import { getErrorMessage } from '@/api/errors';
import type { Invite } from '@/api/generated';
import { OverlaySheet } from '@/components/nav/sheet';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tile';
import { showToast } from '@/components/ui/toast';
import { PERSON_STATUSES } from '@/components/users/appearance';
import { useResendInvite, useRevokeInvite } from '@/hooks/use-invites';
import { useNow } from '@/hooks/use-now';
import { formatAge } from '@/lib/dates';

/** Resends or revokes a pending invite. */
export function InviteSheet({ invite, onClose }: { invite: Invite; onClose: () => void }) {
  const now = useNow();
  const resendInvite = useResendInvite(invite.id);
  const revokeInvite = useRevokeInvite(invite.id);
  const { error } =
    resendInvite.submittedAt > revokeInvite.submittedAt ? resendInvite : revokeInvite;

  function sendWrite(mutation: typeof resendInvite, successTitle: string) {
    mutation.mutate(undefined, {
      onSuccess: () => {
        onClose();
        showToast({ kind: 'success', title: successTitle, message: invite.email });
      },
    });
  }

  return (
    <OverlaySheet
      title="Pending invite"
      subtitle={`Sent ${formatAge(invite.sent_at, now)}`}
      leading={<IconTile icon="mail" tone={PERSON_STATUSES.invited.tone} isRound />}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            label="Revoke"
            variant="destructive"
            isLoading={revokeInvite.isPending}
            isDisabled={resendInvite.isPending}
            onPress={() => sendWrite(revokeInvite, 'Invite revoked')}
          />
          <Button
            label="Resend"
            icon="paper-plane"
            isLoading={resendInvite.isPending}
            isDisabled={revokeInvite.isPending}
            onPress={() => sendWrite(resendInvite, 'Invite sent again')}
          />
        </ButtonRow>
      }
    >
      <Text color="secondary">
        {invite.created_by_name} invited <Text variant="bodyStrong">{invite.email}</Text> as an{' '}
        {invite.role}. They join by signing in with that address.
      </Text>
      <ErrorBanner message={error && getErrorMessage(error)} />
    </OverlaySheet>
  );
}
