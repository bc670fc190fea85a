import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { createApi } from '@/api/api';
import type {
  Account,
  CreateOrganisationRequest,
  RequestCodeRequest,
  UpdateOrganisationRequest,
  UpdateProfileRequest,
  VerifyCodeRequest,
} from '@/api/generated';
import { queryKeys } from '@/api/query-keys';
import type { AuthState } from '@/context/auth-controller';
import { useAuthController } from '@/context/data-provider';
import { useServices } from '@/context/services';
import { useOnlineWrite, type WriteFields } from '@/hooks/use-online-write';

export function useAuthState(): Omit<AuthState, 'session'> {
  return useStore(
    useAuthController().store,
    useShallow(({ status, signOutReason, email }) => ({ status, signOutReason, email })),
  );
}

export function useRequestCode() {
  const services = useServices();
  return useMutation({
    mutationFn: (request: RequestCodeRequest) => createApi(services).requestCode(request),
  });
}

/** On success the auth status changes. */
export function useVerifyCode() {
  const controller = useAuthController();
  return useMutation({
    mutationFn: (request: VerifyCodeRequest) => controller.verifyCode(request),
  });
}

export function useCreateOrganisation() {
  const controller = useAuthController();
  const { createUuid } = useServices();
  return useMutation({
    mutationFn: (fields: WriteFields<CreateOrganisationRequest>) =>
      controller.createOrganisation({ ...fields, client_id: createUuid() }),
  });
}

/** Keeps the user's unsent actions on the phone until they sign in again. */
export function useSignOut() {
  const controller = useAuthController();
  return useMutation({ mutationFn: () => controller.signOut() });
}

function useApplyAccount(): (account: Account) => Promise<void> {
  const controller = useAuthController();
  const queryClient = useQueryClient();
  return async (account) => {
    // A read that began before the write would undo it.
    await queryClient.cancelQueries({ queryKey: queryKeys.account });
    controller.updateAccount(account);
  };
}

export function useUpdateProfile() {
  const applyAccount = useApplyAccount();
  return useOnlineWrite((fields: WriteFields<UpdateProfileRequest>, { api, clientId }) =>
    api.updateProfile({ ...fields, client_id: clientId }).then(applyAccount),
  );
}

export function useUpdateOrganisation() {
  const applyAccount = useApplyAccount();
  return useOnlineWrite((fields: WriteFields<UpdateOrganisationRequest>, { api, clientId }) =>
    api.updateOrganisation({ ...fields, client_id: clientId }).then(applyAccount),
  );
}
