import type { Tool } from '@/api/generated';
import { formatDayAndTime } from '@/lib/dates';
import { formatCount } from '@/lib/text';

/** Why `tool` cannot be checked out, or null if it can. */
export function describeCheckOutRefusal(tool: Tool, userId: string): string | null {
  if (tool.holder_id === userId) return 'You already have this tool';
  if (tool.holder_id !== null) return `Already checked out by ${tool.holder_name}`;
  if (tool.status === 'needs_repair') return 'This tool needs repair';
  return tool.status === 'retired' ? 'This tool is retired' : null;
}

/** Why the user cannot check `tool` in without force, or null if they can. */
export function describeCheckInRefusal(tool: Tool, userId: string): string | null {
  if (tool.holder_id === null) return 'This tool is already checked in';
  return tool.holder_id === userId ? null : `This tool is checked out to ${tool.holder_name}`;
}

export function describeLoanPeriod({ default_due_days: dayCount }: Tool): string | null {
  return dayCount === null ? null : `due in ${formatCount(dayCount, 'day')}`;
}

export function describeDueBack({ due_at: dueAt }: Tool, now: number): string | undefined {
  return dueAt === null ? undefined : `Due back ${formatDayAndTime(dueAt, now)}`;
}

export function describeReturnLocation({ location }: Tool): string | null {
  return location === null ? null : `goes back to ${location}`;
}
