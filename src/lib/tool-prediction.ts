import dayjs from 'dayjs';

import type { ErrorCode, Tool } from '@/api/generated';
import type { ActionDetails, PendingAction, PendingPhoto } from '@/lib/pending-action';

/** The part of a `PendingAction` that decides its effect on a tool. */
export type ToolAction = ActionDetails &
  Pick<PendingAction, 'client_id' | 'occurred_at' | 'user'> & {
    tool: Pick<Tool, 'checkout_id'>;
    photos: readonly Pick<PendingPhoto, 'purpose'>[];
  };

export type RefusalCode = Extract<
  ErrorCode,
  'already_checked_out' | 'tool_unavailable' | 'not_holder' | 'stale_action'
>;

const NO_OFFER = { offer_id: null, offer_recipient_id: null, offer_recipient_name: null };

const NO_LOAN = {
  holder_id: null,
  holder_name: null,
  checkout_id: null,
  checked_out_at: null,
  due_at: null,
};

function predictStaleLoan(tool: Tool, action: ToolAction): RefusalCode | null {
  const checkoutId = action.tool.checkout_id;
  return checkoutId === null || checkoutId === tool.checkout_id ? null : 'stale_action';
}

/** Returns the code with which the server would refuse `action`, as far as `tool` shows it. */
export function predictRefusal(tool: Tool, action: ToolAction): RefusalCode | null {
  const isHolder = tool.holder_id === action.user.id;
  switch (action.kind) {
    case 'check_out':
      if (tool.holder_id !== null) return 'already_checked_out';
      return tool.status === 'available' ? null : 'tool_unavailable';
    case 'check_in': {
      const mayCheckIn = isHolder || (action.payload.force && tool.holder_id !== null);
      return mayCheckIn ? predictStaleLoan(tool, action) : 'not_holder';
    }
    case 'report_missing': {
      if (tool.status === 'retired') return 'tool_unavailable';
      const mayReport = isHolder || action.user.role === 'admin';
      return predictStaleLoan(tool, action) ?? (mayReport ? null : 'not_holder');
    }
    case 'report_problem':
    case 'mark_found':
      return null;
  }
}

function applyCheckOut(tool: Tool, action: ToolAction & { kind: 'check_out' }): Tool {
  const holder = action.payload.holder ?? action.user;
  const loanHours = (tool.default_due_days ?? 0) * 24;
  return {
    ...tool,
    status: 'checked_out',
    holder_id: holder.id,
    holder_name: holder.display_name,
    checkout_id: action.client_id,
    checked_out_at: action.occurred_at,
    due_at: loanHours > 0 ? dayjs(action.occurred_at).add(loanHours, 'hour').toISOString() : null,
    last_condition: action.payload.condition,
    missing_since: null,
  };
}

function applyCheckIn(tool: Tool, action: ToolAction & { kind: 'check_in' }): Tool {
  const { condition, ticket, is_back } = action.payload;
  const needsRepair =
    tool.status === 'needs_repair' || condition === 'not_working' || ticket?.severity === 'high';
  const isBack = is_back || action.photos.some((photo) => photo.purpose === 'return');
  return {
    ...tool,
    ...NO_LOAN,
    ...NO_OFFER,
    status: needsRepair ? 'needs_repair' : 'available',
    last_condition: condition ?? tool.last_condition,
    missing_since: isBack ? null : (tool.missing_since ?? action.occurred_at),
  };
}

/**
 * Returns `tool` as the server will leave it after `action`. An action that would be refused
 * changes nothing; that includes one that `tool` already reflects because only the reply was lost.
 */
export function predictTool(tool: Tool, action: ToolAction): Tool {
  if (predictRefusal(tool, action) !== null) return tool;
  switch (action.kind) {
    case 'check_out':
      return applyCheckOut(tool, action);
    case 'check_in':
      return applyCheckIn(tool, action);
    case 'report_problem':
      if (action.payload.severity !== 'high' || tool.status === 'retired') return tool;
      return { ...tool, ...NO_OFFER, status: 'needs_repair' };
    case 'report_missing':
      return { ...tool, ...NO_OFFER, missing_since: tool.missing_since ?? action.occurred_at };
    case 'mark_found':
      return { ...tool, missing_since: null };
  }
}
