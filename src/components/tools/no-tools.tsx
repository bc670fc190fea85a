import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/empty-state';
import { useSession } from '@/hooks/use-session';

export function NoTools() {
  const { isAdmin } = useSession();
  if (!isAdmin) {
    return (
      <EmptyState
        icon="hammer-outline"
        title="No tools yet"
        message="They'll appear here once your administrator adds them."
      />
    );
  }
  return (
    <EmptyState
      icon="hammer-outline"
      title="No tools yet — add one"
      message="A name and a tag are enough to start."
      action={{
        label: 'Add a tool',
        icon: 'add',
        onPress: () => router.navigate('/admin/tools/new'),
      }}
      secondaryAction={{
        label: 'Import a spreadsheet',
        onPress: () => router.navigate('/admin/import'),
      }}
    />
  );
}
