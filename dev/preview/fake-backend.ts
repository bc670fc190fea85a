import { createFakeApi } from '../fake-api';
import { seedDemoData } from '../fake-api/demo-data';

import type { Backend } from './backend';

export function createFakeBackend(): Backend {
  const fakeApi = createFakeApi();
  const users = seedDemoData(fakeApi);
  return {
    connection: fakeApi.connection,
    fakeApi,
    listLogins: async () => users,
    listMails: async (recipient) =>
      [...fakeApi.database.codesByEmail]
        .filter(([email]) => recipient === undefined || email === recipient)
        .map(([email, code]) => ({ recipient: email, subject: 'Sign-in code', body: code, code }))
        .reverse(),
  };
}
