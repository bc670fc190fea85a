import type { User } from '@/api/generated';
import type { ApiConnection } from '@/device/api-connection';

import type { FakeApi } from '../fake-api';

export interface Mail {
  recipient: string;
  subject: string;
  body: string;
  code: string | null;
}

export type TestLogin = Pick<User, 'display_name' | 'email' | 'role'>;

/** What the preview runs on: the dev server or the in-memory fake API. */
export interface Backend {
  connection: ApiConnection;
  listLogins(): Promise<TestLogin[]>;
  /** Newest first. */
  listMails(recipient?: string): Promise<Mail[]>;
  fakeApi?: FakeApi;
}
