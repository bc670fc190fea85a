import { View } from 'react-native';

import {
  BatchResultRow,
  isBatchAccepted,
  sortResults,
  summariseResults,
} from '@/components/batch/batch-results';
import { goBack } from '@/components/nav/go-back';
import { Header } from '@/components/nav/header';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { RowGroup } from '@/components/ui/row-group';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/screen';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { BatchResult } from '@/hooks/use-batch-results';

export function ReturnSummary({ results }: { results: readonly BatchResult[] }) {
  const summary = summariseResults(results, 'checked in');
  useAnnouncement(summary);
  return (
    <Screen>
      <Header title="Return all" />
      <ScreenBody>
        <View>
          {isBatchAccepted(results) ? (
            <EmptyState icon="checkmark-done" tone="green" title={summary} />
          ) : (
            <EmptyState icon="alert-circle-outline" tone="amber" title={summary} />
          )}
        </View>
        <RowGroup>
          {sortResults(results).map((result) => (
            <BatchResultRow key={result.tool.id} result={result} verb="checked in" />
          ))}
        </RowGroup>
      </ScreenBody>
      <ScreenFooter>
        <Button label="Done" onPress={goBack} />
      </ScreenFooter>
    </Screen>
  );
}
