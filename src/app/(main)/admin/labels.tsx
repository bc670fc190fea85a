import { useLocalSearchParams } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { LabelMenu } from '@/components/labels/label-menu';
import { PrintJob } from '@/components/labels/print-job';
import { goBack } from '@/components/nav/go-back';
import { Header } from '@/components/nav/header';
import { LoadFallback } from '@/components/status/load-fallback';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { useTool, useToolDetail } from '@/hooks/use-tools';
import type { LabelSource } from '@/lib/label-batch';

export default function LabelsScreen() {
  const { toolId } = useLocalSearchParams<{ toolId?: string }>();
  const [source, setSource] = useState<LabelSource | null>(null);
  const closeJob = () => setSource(null);
  usePreventRemove(source !== null, closeJob);

  if (toolId) return <SingleToolJob toolId={toolId} />;
  return source ? (
    <PrintJob source={source} onClose={closeJob} />
  ) : (
    <LabelMenu onSelect={setSource} />
  );
}

function SingleToolJob({ toolId }: { toolId: string }) {
  const detail = useToolDetail(toolId);
  const tool = useTool(toolId) ?? detail.data;
  if (tool) return <PrintJob source={{ tools: [tool] }} onClose={goBack} />;
  return (
    <Screen>
      <Header title="Print labels" onBack={goBack} />
      <ScreenBody>
        <LoadFallback subject="this tool" error={detail.error} onRetry={detail.refetch} />
      </ScreenBody>
    </Screen>
  );
}
