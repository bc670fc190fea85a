import { confirmActionDiscard, showStorageError } from '@/components/queue/queue-prompts';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { RowContent } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tile';
import { useDiscardUnreadableActions } from '@/hooks/use-queue';
import { formatCount } from '@/lib/text';

export function UnreadableActionsCard({ actionCount }: { actionCount: number }) {
  const { mutateAsync: discardActions } = useDiscardUnreadableActions();
  const actionText = formatCount(actionCount, 'saved action');
  const title = `${actionText} can't be read`;

  async function requestDiscard() {
    const isConfirmed = await confirmActionDiscard(`${actionText} and any photos will be deleted.`);
    if (isConfirmed) await discardActions().catch(showStorageError);
  }

  return (
    <Card>
      <RowContent leading={<IconTile icon="alert-circle" tone="red" />} title={title}>
        <Text variant="captionStrong" color="red">
          This work may not have been sent.
        </Text>
      </RowContent>
      <Text variant="caption" color="secondary">
        Update Pegboard. If this stays, check My Tools and Tickets, and redo whatever is missing.
      </Text>
      <Button
        label="Discard"
        accessibilityLabel={`Discard: ${title}`}
        variant="neutral"
        size="regular"
        onPress={requestDiscard}
      />
    </Card>
  );
}
