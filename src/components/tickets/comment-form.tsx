import { useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { TextField } from '@/components/forms/text-field';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { IconButton } from '@/components/ui/icon-button';
import { MAX_LENGTH } from '@/constants/limits';
import { useCreateComment } from '@/hooks/use-tickets';

export function CommentForm({ ticketId }: { ticketId: string }) {
  const createComment = useCreateComment(ticketId);
  const [text, setText] = useState('');
  const body = text.trim();
  useDiscardGuard(body !== '');

  function sendComment() {
    Keyboard.dismiss();
    createComment.mutate(body, {
      onSuccess: () => {
        setText('');
        AccessibilityInfo.announceForAccessibility('Comment added');
      },
    });
  }

  return (
    <TextField
      label="Comment"
      placeholder="Add a comment"
      multiline
      maxLength={MAX_LENGTH.comment}
      value={text}
      onChangeText={setText}
      readOnly={createComment.isPending}
      hint={createComment.isPending ? 'Sending…' : undefined}
      error={createComment.error ? getErrorMessage(createComment.error) : undefined}
      trailing={
        <IconButton
          icon="send"
          label="Send comment"
          variant={body === '' ? 'plain' : 'tinted'}
          isDisabled={body === '' || createComment.isPending}
          onPress={sendComment}
        />
      }
    />
  );
}
