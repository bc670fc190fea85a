import { BindStatus } from '@/components/labels/bind-status';
import type { BindQueue } from '@/components/labels/use-bind-queue';
import { goBack } from '@/components/nav/go-back';
import { Header } from '@/components/nav/header';
import { ToolCacheGate } from '@/components/status/tool-cache-gate';
import { NoTools } from '@/components/tools/no-tools';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useToolCounts } from '@/hooks/use-tools';
import { formatCount } from '@/lib/text';

/** Replaces the scanner while no tool waits for a label. */
export function BindSummary({ queue }: { queue: BindQueue }) {
  const subtitle =
    queue.boundCount > 0 ? `${formatCount(queue.boundCount, 'tool')} labelled` : undefined;
  useAnnouncement(subtitle);
  return (
    <Screen>
      <Header title="Bind labels" subtitle={subtitle} onBack={goBack} />
      <ScreenBody>
        {queue.lastBoundTool && <BindStatus queue={queue} />}
        <ToolCacheGate>
          <SummaryState queue={queue} />
        </ToolCacheGate>
      </ScreenBody>
    </Screen>
  );
}

function SummaryState({ queue }: { queue: BindQueue }) {
  const toolCounts = useToolCounts();
  if (toolCounts.active === 0) return <NoTools />;
  if (queue.skippedCount > 0) {
    return (
      <EmptyState
        icon="play-skip-forward"
        tone="amber"
        title={`You skipped ${formatCount(queue.skippedCount, 'tool')}`}
        message="A tool can't be scanned until it has a label."
        action={{ label: 'Go back to skipped', onPress: queue.restoreSkippedTools }}
      />
    );
  }
  return (
    <EmptyState
      icon="checkmark-circle"
      tone="green"
      title="Every tool has a label"
      message="Your team can scan them all."
      action={{ label: 'Done', onPress: goBack }}
    />
  );
}
