import type { CurrentUser, Tool } from '@/api/generated';
import { isToolMissing } from '@/lib/tool-state';

/** In the order of the menu. */
const TOOL_COMMANDS = [
  'accept_transfer',
  'decline_transfer',
  'mark_found',
  'check_out',
  'check_in',
  'offer_transfer',
  'cancel_transfer',
  'force_check_in',
  'change_due_time',
  'confirm_good',
  'report_problem',
  'report_missing',
  'edit',
  'print_label',
  'retire',
  'write_off',
] as const;

export type ToolCommand = (typeof TOOL_COMMANDS)[number];

/** The footer is the first of these whose commands all apply. Its last command is the main one. */
const FOOTER_LAYOUTS: ToolCommand[][] = [
  ['decline_transfer', 'accept_transfer'],
  ['mark_found'],
  ['report_problem', 'check_in'],
  ['report_problem', 'check_out'],
  ['confirm_good'],
  ['report_problem'],
];

/** At most two of these apply at once. */
const CARD_COMMANDS: ToolCommand[] = [
  'decline_transfer',
  'accept_transfer',
  'offer_transfer',
  'cancel_transfer',
  'mark_found',
  'check_in',
];

interface ToolCommands {
  all: ToolCommand[];
  /** `footer` and `menu` partition `all` for Tool detail. */
  footer: ToolCommand[];
  menu: ToolCommand[];
  /** For a card in My Tools. */
  card: ToolCommand[];
}

/** Returns what the user can do with `tool` now. Omit `openTicketCount` if it is unknown. */
export function getToolCommands(
  tool: Tool,
  user: Pick<CurrentUser, 'id' | 'role'>,
  openTicketCount?: number,
): ToolCommands {
  const isAdmin = user.role === 'admin';
  const isActive = tool.status !== 'retired';
  const needsRepair = tool.status === 'needs_repair';
  const isMissing = isToolMissing(tool);
  const isHeld = tool.holder_id !== null;
  const isHolder = tool.holder_id === user.id;
  const isOffered = tool.offer_id !== null;
  const isRecipient = tool.offer_recipient_id === user.id;

  const isApplicable: Record<ToolCommand, boolean> = {
    accept_transfer: isRecipient,
    decline_transfer: isRecipient,
    mark_found: isMissing,
    check_out: tool.status === 'available',
    check_in: isHolder,
    offer_transfer: isHolder && !isOffered && !needsRepair && !isMissing,
    cancel_transfer: isHolder && isOffered,
    force_check_in: isAdmin && isHeld && !isHolder,
    change_due_time: isAdmin && isHeld,
    confirm_good: isAdmin && needsRepair && openTicketCount === 0,
    report_problem: isActive,
    report_missing: (isAdmin || isHolder) && isActive && !isMissing,
    edit: isAdmin,
    print_label: isAdmin && isActive,
    // Also listed for a held tool, where it explains that a check-in must come first.
    retire: isAdmin && isActive && !isMissing,
    write_off: isAdmin && isMissing,
  };

  const all = TOOL_COMMANDS.filter((command) => isApplicable[command]);
  const footer = FOOTER_LAYOUTS.find((layout) => layout.every((name) => isApplicable[name])) ?? [];
  const menu = all.filter((command) => !footer.includes(command));
  return { all, footer, menu, card: CARD_COMMANDS.filter((command) => isApplicable[command]) };
}
