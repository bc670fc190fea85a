import type { ToolStatus } from '@/api/generated';
import { TOOL_STATUSES } from '@/constants/appearance';
import type { ToolFilter } from '@/lib/tool-search';
import type { ToolCounts } from '@/lib/tool-state';

export interface ToolFilterOption {
  value: keyof ToolCounts;
  label: string;
  filter: ToolFilter;
  emptyTitle: string;
  isHiddenWhenEmpty?: boolean;
}

export const DEFAULT_TOOL_FILTER: ToolFilterOption = {
  value: 'active',
  label: 'All',
  filter: { isActive: true },
  emptyTitle: 'Every tool is retired',
};

function createStatusOption(status: ToolStatus, emptyTitle: string): ToolFilterOption {
  const { label } = TOOL_STATUSES[status];
  return { value: status, label, filter: { statuses: [status] }, emptyTitle };
}

export const TOOL_FILTERS: ToolFilterOption[] = [
  DEFAULT_TOOL_FILTER,
  createStatusOption('available', 'Nothing is available'),
  createStatusOption('checked_out', 'Nothing is checked out'),
  createStatusOption('needs_repair', 'Nothing needs repair'),
  {
    value: 'overdue',
    label: 'Overdue',
    filter: { isOverdue: true },
    emptyTitle: 'Nothing is overdue',
    isHiddenWhenEmpty: true,
  },
  {
    value: 'missing',
    label: 'Missing',
    filter: { isMissing: true },
    emptyTitle: 'Nothing is missing',
    isHiddenWhenEmpty: true,
  },
  {
    value: 'unlabelled',
    label: 'No label',
    filter: { isUnlabelled: true },
    emptyTitle: 'Every tool has a label',
    isHiddenWhenEmpty: true,
  },
  createStatusOption('retired', 'No retired tools'),
];
