import { formatDayAndTime, formatTime, isSameDay } from '@/lib/dates';
import { getTicketFields, type PendingAction } from '@/lib/pending-action';
import { formatCount } from '@/lib/text';
import type { QueueItem } from '@/sync/queue-items';

/** The time, with the day unless it is today. */
export function formatActionTime({ occurred_at: time }: PendingAction, now: number): string {
  return isSameDay(time, now) ? formatTime(time) : formatDayAndTime(time, now);
}

/** Null before the first attempt. */
export function formatAttempts({ attempts }: PendingAction): string | null {
  return attempts === 0 ? null : formatCount(attempts, 'attempt');
}

function listAttachmentNouns(action: PendingAction): string[] {
  const nouns: string[] = [];
  if (action.photos.length > 0) nouns.push(action.photos.length === 1 ? 'photo' : 'photos');
  if (getTicketFields(action)) nouns.push('problem report');
  return nouns;
}

/** "Your photo and problem report are still on this phone.", or null if `action` has neither. */
export function describeKeptAttachments(action: PendingAction): string | null {
  const nouns = listAttachmentNouns(action);
  if (nouns.length === 0) return null;
  const isPlural = nouns.length > 1 || action.photos.length > 1;
  return `Your ${nouns.join(' and ')} ${isPlural ? 'are' : 'is'} still on this phone.`;
}

/** Names everything that discarding the item deletes. */
export function describeDiscard({ action, title, linkedActionCount }: QueueItem): string {
  if (linkedActionCount > 0) {
    const laterActions = formatCount(linkedActionCount, 'later action');
    return `The check-out of ${action.tool.name} and ${laterActions} on it won't be sent. Any photos and problem reports with them will be deleted.`;
  }
  const nouns = listAttachmentNouns(action);
  if (nouns.length === 0) return `“${title}” won't be sent.`;
  return `“${title}” won't be sent, and your ${nouns.join(' and ')} will be deleted.`;
}
