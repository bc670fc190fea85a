import { router } from 'expo-router';

import { MyToolList } from '@/components/my-tools/my-tool-list';
import { Header } from '@/components/nav/header';
import { OfflineNotice } from '@/components/status/offline-notice';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useSession } from '@/hooks/use-session';
import { useTools } from '@/hooks/use-tools';
import { sortByDueTime } from '@/lib/due-times';
import { formatNumber, joinDetails } from '@/lib/text';

export default function MyToolsScreen() {
  const { user } = useSession();
  const heldTools = useTools({ holderId: user.id });
  const offeredTools = useTools({ recipientId: user.id });
  const overdueCount = useTools({ holderId: user.id, isOverdue: true }).length;
  const countText = joinDetails(
    `${formatNumber(heldTools.length)} checked out`,
    overdueCount > 0 && `${formatNumber(overdueCount)} overdue`,
  );
  return (
    <Screen>
      <Header
        title="My Tools"
        subtitle={heldTools.length > 0 ? countText : user.display_name}
        action={
          <IconButton
            icon="time-outline"
            label="My history"
            onPress={() => router.navigate('/history')}
          />
        }
      />
      <OfflineNotice />
      <MyToolList heldTools={sortByDueTime(heldTools)} offeredTools={offeredTools} />
    </Screen>
  );
}
