import type { AxiosInstance } from 'axios';

import { getResponseData } from '@/api/client';
import type {
  Account,
  CreateOrganisationRequest,
  OptionalAccount,
  RequestCodeRequest,
  RequestCodeResponse,
  UpdateOrganisationRequest,
  UpdateProfileRequest,
  VerifyCodeRequest,
  VerifyCodeResponse,
} from '@/api/generated';

export function createAccountApi(http: AxiosInstance) {
  return {
    requestCode: (body: RequestCodeRequest) =>
      http.post<RequestCodeResponse>('/auth/request-code', body).then(getResponseData),

    verifyCode: (body: VerifyCodeRequest) =>
      http.post<VerifyCodeResponse>('/auth/verify', body).then(getResponseData),

    logOut: () => http.post<void>('/auth/logout').then(getResponseData),

    getAccount: () => http.get<OptionalAccount>('/me').then(getResponseData),

    updateProfile: (body: UpdateProfileRequest) =>
      http.patch<Account>('/me', body).then(getResponseData),

    createOrganisation: (body: CreateOrganisationRequest) =>
      http.post<Account>('/orgs', body).then(getResponseData),

    updateOrganisation: (body: UpdateOrganisationRequest) =>
      http.patch<Account>('/orgs/current', body).then(getResponseData),
  };
}
