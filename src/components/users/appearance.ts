import type { Role } from '@/api/generated';
import type { Choice } from '@/components/forms/choice-group';
import type { Tone } from '@/constants/theme';
import type { Person } from '@/lib/people';

export const ROLES: Record<Role, Choice<Role>> = {
  employee: {
    value: 'employee',
    label: 'Employee',
    description: 'Checks tools out and in',
    icon: 'person',
    tone: 'blue',
  },
  admin: {
    value: 'admin',
    label: 'Admin',
    description: 'Also manages everything',
    icon: 'shield-checkmark',
    tone: 'blue',
  },
};

export const PERSON_STATUSES: Record<Person['status'], { label: string; tone: Tone }> = {
  active: { label: 'Active', tone: 'green' },
  invited: { label: 'Invited', tone: 'amber' },
  deactivated: { label: 'Deactivated', tone: 'red' },
};
