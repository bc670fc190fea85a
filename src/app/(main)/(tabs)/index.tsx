import { useLocalSearchParams } from 'expo-router';

import { Header } from '@/components/nav/header';
import { OfflineNotice } from '@/components/status/offline-notice';
import { AddToolButton } from '@/components/tools/add-tool-button';
import { openTool } from '@/components/tools/open-tool';
import { ToolBrowser } from '@/components/tools/tool-browser';
import { Screen } from '@/components/ui/screen';
import { useNow } from '@/hooks/use-now';
import { useSession } from '@/hooks/use-session';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { formatAge } from '@/lib/dates';
import { joinDetails } from '@/lib/text';

export default function ToolsScreen() {
  const { filter, openedAt } = useLocalSearchParams<{ filter?: string; openedAt?: string }>();
  const now = useNow();
  const { organisation, isAdmin } = useSession();
  const { isOnline, lastSyncedAt } = useSyncStatus();
  const syncText = isOnline && lastSyncedAt !== null && `synced ${formatAge(lastSyncedAt, now)}`;
  return (
    <Screen>
      <Header
        title="Tools"
        subtitle={joinDetails(organisation.name, syncText)}
        action={isAdmin && <AddToolButton />}
      />
      <OfflineNotice />
      <ToolBrowser key={openedAt} initialFilter={filter} onSelect={openTool} />
    </Screen>
  );
}
