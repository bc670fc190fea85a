import { router } from 'expo-router';

import { goBack } from '@/components/nav/go-back';
import { Header } from '@/components/nav/header';
import { OfflineNotice } from '@/components/status/offline-notice';
import { AddToolButton } from '@/components/tools/add-tool-button';
import { ToolBrowser } from '@/components/tools/tool-browser';
import { Screen } from '@/components/ui/screen';

export default function AdminToolsScreen() {
  return (
    <Screen>
      <Header
        title="Manage tools"
        subtitle="Tap a tool to edit it"
        onBack={goBack}
        action={<AddToolButton />}
      />
      <OfflineNotice />
      <ToolBrowser
        onSelect={({ id }) => router.navigate({ pathname: '/admin/tools/[id]', params: { id } })}
      />
    </Screen>
  );
}
