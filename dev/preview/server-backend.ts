import axios from 'axios';

import { getResponseData } from '@/api/client';
import { subscribeToChanges } from '@/api/socket';

import type { Backend } from './backend';

export function createServerBackend(baseUrl: string): Backend {
  const http = axios.create({ baseURL: `${baseUrl}/dev`, timeout: 30_000 });
  return {
    connection: { baseUrl, adapter: 'xhr', subscribeToChanges },
    listLogins: () => http.get('/logins').then(getResponseData),
    listMails: (recipient) => http.get('/mails', { params: { recipient } }).then(getResponseData),
  };
}
