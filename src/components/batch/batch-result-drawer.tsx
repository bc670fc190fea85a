import { BatchPanel } from '@/components/batch/batch-panel';
import { BatchResultRow, sortResults, summariseResults } from '@/components/batch/batch-results';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { BatchResult } from '@/hooks/use-batch-results';

interface BatchResultDrawerProps {
  results: readonly BatchResult[];
  onDone: () => void;
}

export function BatchResultDrawer({ results, onDone }: BatchResultDrawerProps) {
  const title = summariseResults(results, 'checked out');
  useAnnouncement(title);
  return (
    <BatchPanel
      header={
        <Text role="heading" variant="heading">
          {title}
        </Text>
      }
      footer={<Button label="Done" onPress={onDone} />}
    >
      {sortResults(results).map((result) => (
        <BatchResultRow key={result.tool.id} result={result} verb="checked out" />
      ))}
    </BatchPanel>
  );
}
