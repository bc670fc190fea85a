import type { IoniconsIconName } from '@react-native-vector-icons/ionicons';

import type { Condition, EventType, Severity, TicketStatus, ToolStatus } from '@/api/generated';
import type { Tone } from '@/constants/theme';

interface Appearance {
  label: string;
  icon: IoniconsIconName;
  tone: Tone;
}

/** `missing` is not a status of the API; it replaces the status on screen. */
export const TOOL_STATUSES: Record<ToolStatus | 'missing', Appearance> = {
  available: { label: 'Available', icon: 'checkmark-circle', tone: 'green' },
  checked_out: { label: 'Checked out', icon: 'arrow-up-circle', tone: 'blue' },
  needs_repair: { label: 'Needs repair', icon: 'construct', tone: 'amber' },
  retired: { label: 'Retired', icon: 'archive', tone: 'grey' },
  missing: { label: 'Missing', icon: 'help-circle', tone: 'red' },
};

export const CONDITIONS: Record<
  Condition,
  Appearance & { shortLabel: string; description: string }
> = {
  good: {
    label: 'Good',
    shortLabel: 'Good',
    description: 'Works as it should',
    icon: 'checkmark-circle',
    tone: 'green',
  },
  issue: {
    label: 'Usable with issue',
    shortLabel: 'With issue',
    description: 'Works, but needs attention',
    icon: 'warning',
    tone: 'amber',
  },
  not_working: {
    label: 'Not working',
    shortLabel: 'Not working',
    description: 'Broken or unsafe to use',
    icon: 'close-circle',
    tone: 'red',
  },
};

export const SEVERITIES: Record<Severity, Appearance> = {
  low: { label: 'Low', icon: 'flag', tone: 'grey' },
  medium: { label: 'Medium', icon: 'flag', tone: 'amber' },
  high: { label: 'High', icon: 'flag', tone: 'red' },
};

export const TICKET_STATUSES: Record<TicketStatus, Appearance> = {
  open: { label: 'Open', icon: 'alert-circle', tone: 'amber' },
  in_progress: { label: 'In progress', icon: 'construct', tone: 'blue' },
  resolved: { label: 'Resolved', icon: 'checkmark-circle', tone: 'green' },
  closed: { label: 'Closed', icon: 'lock-closed', tone: 'grey' },
};

export const PENDING_SYNC: Appearance = {
  label: 'Pending sync',
  icon: 'cloud-upload',
  tone: 'violet',
};

export const EVENT_MARKERS: Record<EventType, Omit<Appearance, 'label'>> = {
  check_out: { icon: 'arrow-up', tone: 'blue' },
  check_in: { icon: 'arrow-down', tone: 'green' },
  condition: { icon: 'checkmark', tone: 'green' },
  ticket_opened: { icon: 'flag', tone: 'amber' },
  ticket_status: { icon: 'construct', tone: 'amber' },
  tool_created: { icon: 'add', tone: 'grey' },
  tool_edited: { icon: 'pencil', tone: 'grey' },
  tool_retired: { icon: 'archive', tone: 'grey' },
  tool_missing: { icon: 'help', tone: 'red' },
  tool_found: { icon: 'search', tone: 'green' },
  due_changed: { icon: 'time', tone: 'grey' },
  transfer_offered: { icon: 'swap-horizontal', tone: 'grey' },
  transfer_cancelled: { icon: 'close', tone: 'grey' },
  transfer_declined: { icon: 'close', tone: 'grey' },
  transfer: { icon: 'swap-horizontal', tone: 'blue' },
};

/** The kinds of action in the offline queue. */
export const ACTION_KINDS = {
  check_out: { ...EVENT_MARKERS.check_out, label: 'Check-out' },
  check_in: { ...EVENT_MARKERS.check_in, label: 'Check-in' },
  report_problem: { ...EVENT_MARKERS.ticket_opened, label: 'Problem' },
  report_missing: { ...EVENT_MARKERS.tool_missing, label: 'Missing' },
  mark_found: { ...EVENT_MARKERS.tool_found, label: 'Found' },
} satisfies Record<string, Appearance>;
