import type { Account } from '@/api/generated';

import { test as baseTest } from './fixtures';
import { Member } from './member';
import type { Phone } from './phone';
import { captureVariants } from './screen-capture';
import { sendRequest } from './server';

interface Fixtures {
  /** Dana Reyes and Luis Ortega of the demo company, which all scenarios of a run share. */
  demo: { admin: Member; employee: Member };
  /** `phone` defaults to the one opened last. */
  captureScreen: (name: string, phone?: Phone) => Promise<void>;
}

async function loadMember(token = ''): Promise<Member> {
  const { user } = await sendRequest<Account>('GET', '/me', { token });
  return new Member(token, user);
}

export const test = baseTest.extend<Fixtures>({
  demo: async ({}, provide) =>
    provide({
      admin: await loadMember(process.env.DEMO_ADMIN_TOKEN),
      employee: await loadMember(process.env.DEMO_EMPLOYEE_TOKEN),
    }),

  captureScreen: async ({ phones }, provide) =>
    provide((name, phone = phones.at(-1)!) => captureVariants(phone.page, name)),
});

export { expect } from './fixtures';
