import { router } from 'expo-router';
import type { ComponentProps } from 'react';

import type { TicketFilterValue } from '@/components/tickets/ticket-filter';
import { EmptyState } from '@/components/ui/empty-state';

const EMPTY_STATES: Record<TicketFilterValue, ComponentProps<typeof EmptyState>> = {
  all: {
    icon: 'construct-outline',
    title: 'No problems reported',
    message: 'If a tool needs a repair, open it and tap Report problem. You can follow it here.',
    action: { label: 'Find a tool', icon: 'search', onPress: () => router.navigate('/') },
  },
  open: {
    icon: 'checkmark-done',
    tone: 'green',
    title: 'No open tickets',
    message: 'New reports will appear here.',
  },
  in_progress: {
    icon: 'construct-outline',
    title: 'No repairs in progress',
    message: 'A ticket moves here when work on it starts.',
  },
  resolved: {
    icon: 'checkmark-circle-outline',
    tone: 'grey',
    title: 'No resolved tickets',
    message: "Finished repairs stay here until they're closed.",
  },
  closed: {
    icon: 'lock-closed-outline',
    tone: 'grey',
    title: 'No closed tickets',
    message: 'Closed tickets are kept here for the record.',
  },
};

export function NoTickets({ filter }: { filter: TicketFilterValue }) {
  return <EmptyState {...EMPTY_STATES[filter]} />;
}
