import type { AxiosInstance } from 'axios';

import { getResponseData } from '@/api/client';
import type { EventPage, ListEventsData } from '@/api/generated';
import type { PageParams } from '@/api/pages';

export function createEventApi(http: AxiosInstance) {
  return {
    listEvents: (params: ListEventsData['query']) =>
      http.get<EventPage>('/events', { params }).then(getResponseData),

    listToolEvents: (toolId: string, params: PageParams) =>
      http.get<EventPage>(`/tools/${toolId}/events`, { params }).then(getResponseData),
  };
}
