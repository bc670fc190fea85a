import type { TicketStatus } from '@/api/generated';
import { FilterPills, type FilterOption } from '@/components/forms/filter-pills';
import { TICKET_STATUSES } from '@/constants/appearance';
import { usePendingTickets } from '@/hooks/use-pending-rows';
import { useSession } from '@/hooks/use-session';
import { useTicketCounts } from '@/hooks/use-tickets';
import { TICKET_STATUS_ORDER } from '@/lib/ticket-state';

export type TicketFilterValue = TicketStatus | 'all';

/** Admins work through one status at a time. Employees start with all that they reported. */
export function parseTicketFilter(text: string | undefined, isAdmin: boolean): TicketFilterValue {
  return TICKET_STATUS_ORDER.find((status) => status === text) ?? (isAdmin ? 'open' : 'all');
}

interface TicketFilterProps {
  value: TicketFilterValue;
  onChange: (value: TicketFilterValue) => void;
}

export function TicketFilter({ value, onChange }: TicketFilterProps) {
  const { isAdmin } = useSession();
  const { data: syncedCounts } = useTicketCounts();
  const pendingCount = usePendingTickets().length;
  const counts = syncedCounts && { ...syncedCounts, open: syncedCounts.open + pendingCount };

  const statusOptions = TICKET_STATUS_ORDER.map((status) => ({
    value: status,
    label: TICKET_STATUSES[status].label,
    count: counts?.[status],
  }));
  const allOption: FilterOption<TicketFilterValue> = {
    value: 'all',
    label: 'All',
    count: counts && Object.values(counts).reduce((total, count) => total + count),
  };

  return (
    <FilterPills
      label="Status"
      options={isAdmin ? statusOptions : [allOption, ...statusOptions]}
      value={value}
      onChange={onChange}
    />
  );
}
