import type { AxiosInstance } from 'axios';

import { getResponseData } from './client';
import type { EventPage, ListEventsData } from './generated';
import type { PageParams } from './pages';

export function createEventApi(http: AxiosInstance) {
  return {
    listEvents: (params: ListEventsData['query']) =>
      http.get<EventPage>('/events', { params }).then(getResponseData),

    listToolEvents: (toolId: string, params: PageParams) =>
      http.get<EventPage>(`/tools/${toolId}/events`, { params }).then(getResponseData),
  };
}
