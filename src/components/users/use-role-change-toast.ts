import { useEffect, useRef } from 'react';

import type { Role } from '@/api/generated';
import { showToast } from '@/components/ui/toast';
import { useSession } from '@/hooks/use-session';

const ROLE_NOTICES: Record<Role, { title: string; message: string }> = {
  admin: { title: "You're now an admin", message: 'Manage tools and people under Admin.' },
  employee: { title: "You're now an employee", message: 'You no longer have the Admin tab.' },
};

/** Explains why the Admin tab has appeared, or why an open admin screen has closed. */
export function useRoleChangeToast(): void {
  const { role } = useSession().user;
  const previousRole = useRef(role);
  useEffect(() => {
    if (role !== previousRole.current) showToast({ kind: 'info', ...ROLE_NOTICES[role] });
    previousRole.current = role;
  }, [role]);
}
