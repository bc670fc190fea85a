import type { Tool } from '@/api/generated';
import { joinDetails } from '@/lib/text';

/** iOS keeps no more scheduled notifications than this. */
const MAX_REMINDER_COUNT = 64;

const REMINDER_TIMES = [
  { leadTimeMs: 60 * 60_000, dueText: 'in 1 hour' },
  { leadTimeMs: 0, dueText: 'now' },
];

function planToolReminders(tool: Tool) {
  if (tool.due_at === null || tool.missing_since !== null) return [];
  const dueTime = Date.parse(tool.due_at);
  const instruction = tool.location ? `Check it in at ${tool.location}` : 'Check it in';
  return REMINDER_TIMES.map(({ leadTimeMs, dueText }) => ({
    // The id changes with the time and the text, so a scheduled id needs no update.
    id: `${tool.id}/${tool.revision}/${dueTime}/${leadTimeMs}`,
    title: `${tool.name} is due back ${dueText}`,
    body: joinDetails(tool.asset_tag, instruction),
    date: new Date(dueTime - leadTimeMs),
    toolId: tool.id,
  }));
}

/** The earliest reminders for `heldTools` that are later than `now`, in epoch milliseconds. */
export function planReminders(heldTools: readonly Tool[], now: number) {
  return heldTools
    .flatMap(planToolReminders)
    .filter(({ date }) => date.getTime() > now)
    .sort((left, right) => left.date.getTime() - right.date.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}
