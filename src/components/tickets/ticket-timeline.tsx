import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Event, TicketComment, TicketDetail, TicketStatus } from '@/api/generated';
import { PhotoStrip } from '@/components/photos/photo-thumbnail';
import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TimelineItem, TimelineNote } from '@/components/ui/timeline-item';
import { CONDITIONS, SEVERITIES, TICKET_STATUSES } from '@/constants/appearance';
import type { Tone } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import { usePhotos } from '@/hooks/use-photos';
import { formatDayAndTime } from '@/lib/dates';
import { capitalizeText } from '@/lib/text';
import { isComment, listTimelineEntries } from '@/lib/ticket-state';

interface EntryAppearance {
  icon: IconName;
  tone: Tone;
  /** The words that follow the user's name. */
  phrase: string;
}

interface EntryContent extends EntryAppearance {
  userName: string;
  time: string;
  note: string | null;
  attachment?: ReactNode;
}

const PHOTO_SIZE = 64;

const STATUS_CHANGES: Record<TicketStatus, EntryAppearance> = {
  open: { ...TICKET_STATUSES.open, icon: 'arrow-undo', phrase: 'reopened this' },
  in_progress: { ...TICKET_STATUSES.in_progress, phrase: 'started work' },
  resolved: { ...TICKET_STATUSES.resolved, phrase: 'resolved this' },
  closed: { ...TICKET_STATUSES.closed, phrase: 'closed this' },
};

function getEventAppearance(event: Event, ticket: TicketDetail): EntryAppearance {
  if (event.type === 'ticket_opened') {
    return { ...SEVERITIES[ticket.severity], phrase: 'reported this' };
  }
  if (event.type === 'check_in') {
    const { icon, tone, label } = CONDITIONS[event.condition ?? 'issue'];
    return { icon, tone, phrase: event.condition ? `checked it in as ${label}` : 'checked it in' };
  }
  if (event.type === 'condition') {
    return { icon: 'thumbs-up', tone: 'green', phrase: 'confirmed the tool is Good' };
  }
  return STATUS_CHANGES[event.ticket_status ?? 'open'];
}

function ReturnPhotos({ event }: { event: Event }) {
  const photos = usePhotos(event);
  return <PhotoStrip photos={photos} size={PHOTO_SIZE} />;
}

function getEventContent(event: Event, ticket: TicketDetail): EntryContent {
  // The summary already shows the description and the current resolution.
  const isNoteShown = event.type === 'ticket_opened' || event.note === ticket.resolution;
  return {
    ...getEventAppearance(event, ticket),
    userName: event.user_name,
    time: event.occurred_at,
    note: isNoteShown ? null : event.note,
    attachment: event.type === 'check_in' && <ReturnPhotos event={event} />,
  };
}

function getCommentContent(comment: TicketComment): EntryContent {
  return {
    icon: 'chatbubble',
    tone: 'grey',
    phrase: '',
    userName: comment.author_name,
    time: comment.created_at,
    note: comment.body,
  };
}

function TicketTimelineItem({ content, isLast }: { content: EntryContent; isLast: boolean }) {
  const now = useNow();
  const { icon, tone, userName, phrase, note, attachment, time } = content;
  return (
    <TimelineItem icon={icon} tone={tone} isLast={isLast}>
      <Text>
        <Text variant="bodyStrong">{userName}</Text> {phrase}
      </Text>
      {note ? <TimelineNote text={note} /> : null}
      {attachment}
      <Text variant="caption" color="muted">
        {capitalizeText(formatDayAndTime(time, now))}
      </Text>
    </TimelineItem>
  );
}

export function TicketTimeline({ ticket }: { ticket: TicketDetail }) {
  const entries = listTimelineEntries(ticket);
  return (
    <Card>
      <View>
        {entries.map((entry, index) => (
          <TicketTimelineItem
            key={entry.id}
            content={isComment(entry) ? getCommentContent(entry) : getEventContent(entry, ticket)}
            isLast={index === entries.length - 1}
          />
        ))}
      </View>
    </Card>
  );
}
