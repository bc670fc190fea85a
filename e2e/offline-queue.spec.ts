import type { TicketPage, Tool } from '@/api/generated';

import { confirmCheckIn } from './support/field-steps';
import { expect, test } from './support/fixtures';
import type { Member } from './support/member';
import {
  checkInAsFaulty,
  checkOutFromList,
  openQueue,
  waitUntilStored,
} from './support/offline-steps';

let drill: Tool;
let luis: Member;

test.beforeEach(async ({ organisation }) => {
  drill = await organisation.admin.createTool();
  luis = await organisation.addMember('Luis Ortega');
});

test('a phone that loses a conflict is told, and keeps its photos', async ({
  organisation,
  openPhone,
}) => {
  const phone = await openPhone(luis);
  const { page } = phone;
  await waitUntilStored(page, drill.name);
  await phone.goOffline();
  await checkOutFromList(phone, drill);
  await phone.openTab('My Tools');
  await page.getByRole('button', { name: `Check in: ${drill.name}` }).click();
  await confirmCheckIn(page);
  await checkOutFromList(await openPhone(organisation.admin), drill);

  await phone.goOnline();

  await expect(page.getByRole('status')).toContainText('Already checked out by Dana Reyes');
  await expect(page.getByRole('tab', { name: 'More, 2 to look at' })).toBeVisible();
  expect(await luis.getTool(drill)).toMatchObject({ holder_name: 'Dana Reyes' });

  await phone.restartApp('/queue');

  const photo = page.getByRole('button', { name: 'View photo 1 of 1' }).locator('img');
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
});

test('a refused faulty check-in can be sent as a problem report', async ({
  organisation,
  openPhone,
}) => {
  await luis.checkOut(drill);
  const phone = await openPhone(luis);
  const { page } = phone;
  await waitUntilStored(page, drill.name);
  await phone.goOffline();
  await checkInAsFaulty(phone, drill);
  await organisation.admin.checkIn(drill, { force: true });
  await phone.goOnline();
  await openQueue(phone);

  await page.getByRole('button', { name: 'Send as problem report' }).click();

  await expect(page.getByText('Nothing waiting to send')).toBeVisible();
  expect((await luis.get<TicketPage>('/tickets')).items).toMatchObject([
    { title: "Won't turn on", severity: 'high', photo_keys: [expect.any(String)] },
  ]);
  expect(await luis.getTool(drill)).toMatchObject({ status: 'needs_repair' });
});

test('unsent work survives a sign-out, and is sent after signing in again', async ({
  organisation,
  openPhone,
}) => {
  const phone = await openPhone(luis);
  const { page } = phone;
  await waitUntilStored(page, drill.name);
  await phone.goOffline();
  await checkOutFromList(phone, drill);

  await phone.openTab('More');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText("1 action hasn't been sent")).toBeVisible();
  await page.getByRole('button', { name: 'Sign out anyway' }).click();
  await expect(page.getByLabel('Work email')).toBeVisible();
  await phone.goOnline();

  expect(await organisation.admin.getTool(drill)).toMatchObject({ status: 'available' });

  await phone.signIn(luis.user.email);

  await expect
    .poll(() => organisation.admin.getTool(drill))
    .toMatchObject({ holder_name: 'Luis Ortega' });
});
