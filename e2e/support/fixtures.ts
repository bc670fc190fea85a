import { test as baseTest, expect } from '@playwright/test';

import type { Member } from './member';
import { createOrganisation, type Organisation } from './organisation';
import { recordPageProblems } from './page-problems';
import { Phone, type PhoneOptions } from './phone';

interface Fixtures {
  /** A new "Shop A" for each test. */
  organisation: Organisation;
  /** The phones that this test has opened, in order. */
  phones: Phone[];
  /** Starts the app on a new phone, signed in as `member`, or signed out for null. */
  openPhone: (member: Member | null, options?: PhoneOptions) => Promise<Phone>;
}

export const test = baseTest.extend<Fixtures>({
  organisation: async ({}, provide) => provide(await createOrganisation('Shop A')),

  phones: async ({}, provide) => provide([]),

  openPhone: async ({ browser, phones }, provide) => {
    const problems: string[] = [];
    await provide(async (member, options = {}) => {
      const context = await browser.newContext();
      const phone = new Phone(await context.newPage());
      phones.push(phone);
      await recordPageProblems(phone.page, problems);
      await phone.startApp(member, options);
      return phone;
    });
    expect.soft(problems, 'console problems and foreign requests').toEqual([]);
    await Promise.all(phones.map((phone) => phone.page.context().close()));
  },
});

export { expect };
