import type { Role } from '@/api/generated';
import { Chip } from '@/components/ui/chip';
import { ROLES } from '@/components/users/appearance';

export function RoleChip({ userRole }: { userRole: Role }) {
  return <Chip label={ROLES[userRole].label} tone={userRole === 'admin' ? 'blue' : 'grey'} />;
}
