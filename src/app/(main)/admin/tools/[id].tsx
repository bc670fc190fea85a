import { useLocalSearchParams } from 'expo-router';

import { goBack } from '@/components/nav/go-back';
import { Header } from '@/components/nav/header';
import { LoadFallback } from '@/components/status/load-fallback';
import { OfflineNotice } from '@/components/status/offline-notice';
import { ToolForm } from '@/components/tool-form/tool-form';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { useTool, useToolDetail } from '@/hooks/use-tools';
import { joinDetails } from '@/lib/text';
import { createToolFormValues } from '@/lib/tool-form';

export default function EditToolScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const detail = useToolDetail(id);
  const tool = useTool(id) ?? detail.data;

  return (
    <Screen>
      <Header
        title="Edit tool"
        subtitle={
          tool && joinDetails(tool.name, tool.asset_tag, tool.status === 'retired' && 'Retired')
        }
        onBack={goBack}
      />
      <OfflineNotice />
      {tool ? (
        <ToolForm values={createToolFormValues(tool)} tool={tool} />
      ) : (
        <ScreenBody>
          <LoadFallback subject="this tool" error={detail.error} onRetry={detail.refetch} />
        </ScreenBody>
      )}
    </Screen>
  );
}
