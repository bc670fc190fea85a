import type { Tool } from '@/api/generated';
import type { MenuItem } from '@/components/nav/menu-button';
import type { ToolCommand } from '@/lib/tool-commands';

export const COMMAND_APPEARANCES: Record<ToolCommand, Pick<MenuItem, 'label' | 'icon' | 'tone'>> = {
  accept_transfer: { label: 'Accept', icon: 'checkmark-circle', tone: 'blue' },
  decline_transfer: { label: 'Decline', icon: 'close', tone: 'grey' },
  mark_found: { label: 'Mark as found', icon: 'checkmark-circle', tone: 'green' },
  check_out: { label: 'Check out', icon: 'arrow-up-circle', tone: 'blue' },
  check_in: { label: 'Check in', icon: 'arrow-down-circle', tone: 'green' },
  offer_transfer: { label: 'Hand over', icon: 'swap-horizontal', tone: 'blue' },
  cancel_transfer: { label: 'Cancel offer', icon: 'close', tone: 'grey' },
  force_check_in: { label: 'Check in as admin', icon: 'arrow-down-circle', tone: 'green' },
  change_due_time: { label: 'Change due time', icon: 'time', tone: 'blue' },
  confirm_good: { label: 'Confirm Good', icon: 'checkmark-circle', tone: 'green' },
  report_problem: { label: 'Report problem', icon: 'flag', tone: 'amber' },
  report_missing: { label: 'Report missing', icon: 'help-circle', tone: 'amber' },
  edit: { label: 'Edit', icon: 'pencil', tone: 'grey' },
  print_label: { label: 'Print label', icon: 'qr-code', tone: 'grey' },
  retire: { label: 'Retire', icon: 'archive', tone: 'red' },
  write_off: { label: 'Write off', icon: 'archive', tone: 'red' },
};

/** A menu row's second line, for the commands whose label alone is ambiguous. */
export function describeCommand(command: ToolCommand, tool: Tool): string | undefined {
  if (command === 'force_check_in') return `For ${tool.holder_name}`;
  if (command === 'write_off') return 'Give up looking and retire it';
  if (command === 'retire' && tool.holder_id !== null) return "Not while it's checked out";
  return undefined;
}
