import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

export default function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        icon="help-circle-outline"
        tone="grey"
        title="Nothing here"
        message="This link doesn't lead anywhere in Pegboard."
        action={{ label: 'Go to Tools', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
