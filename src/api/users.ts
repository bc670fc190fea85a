import type { AxiosInstance } from 'axios';

import { getResponseData } from '@/api/client';
import type {
  CheckInAndDeactivateRequest,
  ColleaguePage,
  UpdateUserRequest,
  User,
  UserPage,
} from '@/api/generated';
import type { PageParams } from '@/api/pages';

export function createUserApi(http: AxiosInstance) {
  return {
    listColleagues: (params: PageParams) =>
      http.get<ColleaguePage>('/colleagues', { params }).then(getResponseData),

    listUsers: (params: PageParams) =>
      http.get<UserPage>('/users', { params }).then(getResponseData),

    getUser: (userId: string) => http.get<User>(`/users/${userId}`).then(getResponseData),

    updateUser: (userId: string, body: UpdateUserRequest) =>
      http.patch<User>(`/users/${userId}`, body).then(getResponseData),

    checkInAndDeactivateUser: (userId: string, body: CheckInAndDeactivateRequest) =>
      http.post<User>(`/users/${userId}/check-in-and-deactivate`, body).then(getResponseData),
  };
}
