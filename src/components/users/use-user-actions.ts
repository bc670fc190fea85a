import { useState } from 'react';

import { getErrorMessage, hasErrorCode } from '@/api/errors';
import type { UpdateUserRequest, User } from '@/api/generated';
import { showToast } from '@/components/ui/toast';
import {
  confirmDeactivation,
  confirmDemotion,
  confirmPromotion,
} from '@/components/users/user-dialogs';
import type { WriteFields } from '@/hooks/use-online-write';
import { useSession } from '@/hooks/use-session';
import { useToolLookup, useTools } from '@/hooks/use-tools';
import { useUpdateUser } from '@/hooks/use-users';

/** Asks for and saves a change of role or state. Held tools open a sheet instead of deactivating. */
export function useUserActions(user: User) {
  const isSelf = useSession().user.id === user.id;
  const heldTools = useTools({ holderId: user.id });
  const { pullTools } = useToolLookup();
  const { mutate, reset, isPending, variables, error } = useUpdateUser(user.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = user.display_name;
  const otherRole = user.role === 'admin' ? 'employee' : 'admin';

  // The last tool can be checked in while the sheet is open.
  if (isSheetOpen && heldTools.length === 0) setIsSheetOpen(false);

  function saveUser(fields: WriteFields<UpdateUserRequest>, successTitle: string) {
    mutate(fields, {
      onSuccess: () => showToast({ kind: 'success', title: successTitle }),
      onError: async (refusal) => {
        if (hasErrorCode(refusal, 'user_holds_tools') && (await pullTools())) openSheet();
      },
    });
  }

  function openSheet() {
    reset();
    setIsSheetOpen(true);
  }

  async function changeRole() {
    const confirmChange = otherRole === 'admin' ? confirmPromotion : confirmDemotion;
    if (await confirmChange(user, isSelf)) {
      saveUser({ role: otherRole }, `${name} is now an ${otherRole}`);
    }
  }

  async function deactivateUser() {
    if (heldTools.length > 0) return openSheet();
    if (await confirmDeactivation(user, isSelf)) saveUser({ active: false }, `${name} deactivated`);
  }

  return {
    otherRole,
    changeRole,
    isSavingRole: isPending && 'role' in variables,
    deactivateUser,
    reactivateUser: () => saveUser({ active: true }, `${name} can sign in again`),
    isSavingState: isPending && 'active' in variables,
    errorMessage: error && getErrorMessage(error),
    sheetProps: isSheetOpen && { tools: heldTools, onClose: () => setIsSheetOpen(false) },
  };
}
