import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ReturnStep } from '@/components/check-in/return-step';
import { ReturnSummary } from '@/components/check-in/return-summary';
import { goBack } from '@/components/nav/go-back';
import { Header } from '@/components/nav/header';
import { ToolCacheGate } from '@/components/status/tool-cache-gate';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { useBatchResults } from '@/hooks/use-batch-results';
import { useSession } from '@/hooks/use-session';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { useTools } from '@/hooks/use-tools';

/** Returns the user's tools one after another: all, or those in the comma-separated `toolIds`. */
export default function ReturnAllScreen() {
  return useSyncStatus().isFirstLoad ? <NothingToReturn /> : <ReturnFlow />;
}

function NothingToReturn() {
  return (
    <Screen>
      <Header title="Return all" onBack={goBack} />
      <ScreenBody>
        <ToolCacheGate subject="your tools">
          <EmptyState
            icon="briefcase-outline"
            title="Nothing to return"
            message="Tools that you check out can be returned here in one go."
          />
        </ToolCacheGate>
      </ScreenBody>
    </Screen>
  );
}

function ReturnFlow() {
  const { toolIds } = useLocalSearchParams<{ toolIds?: string }>();
  const heldTools = useTools({ holderId: useSession().user.id });
  // Fixed when the flow starts, because each check-in takes a tool out of `heldTools`.
  const [tools] = useState(heldTools.filter(({ id }) => toolIds?.split(',').includes(id) ?? true));
  const [results, setResults] = useBatchResults();
  const tool = tools[results.length];

  if (tools.length === 0) return <NothingToReturn />;
  if (!tool) return <ReturnSummary results={results} />;
  return (
    <ReturnStep
      title={`Tool ${results.length + 1} of ${tools.length}`}
      tool={tool}
      onResult={(result) => setResults([...results, result])}
    />
  );
}
