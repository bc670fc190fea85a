import type { User } from '@/api/generated';
import { showDialog } from '@/components/ui/dialog';

export function confirmPromotion(user: User): Promise<boolean> {
  return showDialog({
    icon: 'shield-checkmark',
    title: `Make ${user.display_name} an admin?`,
    message: "They'll be able to manage tools, users and repairs, and see all activity.",
    confirmLabel: 'Change role',
  });
}

export function confirmDemotion(user: User, isSelf: boolean): Promise<boolean> {
  return showDialog({
    icon: 'person',
    title: `Make ${isSelf ? 'yourself' : user.display_name} an employee?`,
    message: isSelf
      ? "You'll lose the Admin tab, and only another admin can give it back."
      : "They'll no longer manage tools, users or repairs.",
    confirmLabel: 'Change role',
    isDestructive: isSelf,
  });
}

export function confirmDeactivation(user: User, isSelf: boolean): Promise<boolean> {
  return showDialog({
    icon: 'person-remove',
    title: `Deactivate ${isSelf ? 'your own account' : user.display_name}?`,
    message: isSelf
      ? "You'll be signed out, and only another admin can reactivate you."
      : "They'll be signed out and can't sign in until you reactivate them. Their history is kept.",
    confirmLabel: 'Deactivate user',
    isDestructive: true,
  });
}
