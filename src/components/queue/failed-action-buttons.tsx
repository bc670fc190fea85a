import { StyleSheet, View } from 'react-native';

import {
  confirmActionDiscard,
  confirmPhotoLimit,
  showStorageError,
} from '@/components/queue/queue-prompts';
import { describeDiscard } from '@/components/queue/queue-text';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { showToast } from '@/components/ui/toast';
import { SPACING } from '@/constants/theme';
import { useDiscardAction, useRetryAction, useSendAsProblemReport } from '@/hooks/use-queue';
import type { QueueItem } from '@/sync/queue-items';

// Each command unmounts the card, so its result is a toast.

function showReportSaved(): void {
  showToast({
    kind: 'success',
    title: 'Saved as a problem report',
    message: 'You can follow it under Tickets.',
  });
}

export function FailedActionButtons({ item }: { item: QueueItem }) {
  const { mutateAsync: retryAction } = useRetryAction();
  const { mutateAsync: discardAction } = useDiscardAction();
  const { mutateAsync: sendAsReport } = useSendAsProblemReport();
  const clientId = item.action.client_id;

  async function requestReport() {
    const isConfirmed = await confirmPhotoLimit(item.action.photos.length);
    if (isConfirmed) await sendAsReport(clientId).then(showReportSaved, showStorageError);
  }

  async function requestDiscard() {
    const isConfirmed = await confirmActionDiscard(describeDiscard(item));
    if (isConfirmed) await discardAction(clientId).catch(showStorageError);
  }

  return (
    <View style={styles.buttons}>
      {item.canSendAsReport && (
        <Button
          label="Send as problem report"
          accessibilityLabel={`Send as problem report: ${item.title}`}
          size="regular"
          onPress={requestReport}
        />
      )}
      <ButtonRow>
        <Button
          label="Discard"
          accessibilityLabel={`Discard: ${item.title}`}
          variant="neutral"
          size="regular"
          onPress={requestDiscard}
        />
        <Button
          label="Try again"
          accessibilityLabel={`Try again: ${item.title}`}
          variant="tinted"
          size="regular"
          isLoading={item.status === 'sending'}
          onPress={() => retryAction(clientId).catch(showStorageError)}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
});
