import type { ToolStatus } from '@/api/generated';
import { TOOL_STATUSES } from '@/constants/appearance';
import type { ToolFilter } from '@/lib/tool-search';
import type { ToolCounts } from '@/lib/tool-state';

export interface ToolFilterOption {
  value: keyof ToolCounts;
  label: string;
  filter: ToolFilter;
  isHiddenWhenEmpty?: boolean;
}

function createStatusOption(status: ToolStatus): ToolFilterOption {
  return { value: status, label: TOOL_STATUSES[status].label, filter: { statuses: [status] } };
}

export const DEFAULT_TOOL_FILTER: ToolFilterOption = {
  value: 'active',
  label: 'All',
  filter: { isActive: true },
};

export const TOOL_FILTERS: ToolFilterOption[] = [
  DEFAULT_TOOL_FILTER,
  createStatusOption('available'),
  createStatusOption('checked_out'),
  createStatusOption('needs_repair'),
  { value: 'overdue', label: 'Overdue', filter: { isOverdue: true }, isHiddenWhenEmpty: true },
  { value: 'missing', label: 'Missing', filter: { isMissing: true }, isHiddenWhenEmpty: true },
  {
    value: 'unlabelled',
    label: 'No label',
    filter: { isUnlabelled: true },
    isHiddenWhenEmpty: true,
  },
  createStatusOption('retired'),
];
