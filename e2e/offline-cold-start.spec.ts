import type { Locator, Page } from '@playwright/test';

import type { Tool } from '@/api/generated';

import { confirmCheckOut, scanTool } from './support/field-steps';
import { expect, test } from './support/fixtures';
import type { Member } from './support/member';
import { checkInAsFaulty, openQueue, pressBack, waitUntilStored } from './support/offline-steps';

let drill: Tool;
let ladder: Tool;
let luis: Member;

test.beforeEach(async ({ organisation }) => {
  drill = await organisation.admin.createTool();
  ladder = await organisation.admin.createTool({ name: 'Step Ladder', asset_tag: 'L-01' });
  luis = await organisation.addMember('Luis Ortega');
  await luis.checkOut(ladder, { note: 'Maple Street job' });
});

/** Leaves out the screens that stay mounted behind the current one. */
function getScreenText(page: Page, text: string): Locator {
  return page.getByText(text, { exact: true }).and(page.locator(':not([aria-hidden="true"] *)'));
}

test('a cold start offline shows Tools, search, Tool detail and My Tools with their age', async ({
  openPhone,
}) => {
  const phone = await openPhone(luis);
  const { page } = phone;
  const ageNotice = getScreenText(page, 'Offline · last synced 3 hours ago');
  await waitUntilStored(page, drill.name);
  await phone.goOffline();
  await page.clock.setSystemTime(Date.now() + 3.5 * 3_600_000);

  await phone.restartApp();

  await expect(page.getByRole('button', { name: ladder.name })).toContainText('Luis Ortega');
  await expect(ageNotice).toBeVisible();

  await page.getByRole('searchbox').fill('d-01');
  await expect(page.getByRole('button', { name: ladder.name })).toBeHidden();
  await page.getByRole('button', { name: drill.name }).click();
  await expect(page.getByRole('heading', { name: drill.name })).toBeVisible();
  await expect(ageNotice).toBeVisible();

  await pressBack(page);
  await phone.openTab('My Tools');
  await expect(page.getByRole('button', { name: `Check in: ${ladder.name}` })).toBeVisible();
  await expect(ageNotice).toBeVisible();
});

test('a cold start offline shows the last-seen tickets and history with their age', async ({
  openPhone,
}) => {
  const ticket = await luis.reportProblem(drill, { description: 'It smells burnt.' });
  const phone = await openPhone(luis, { path: '/tickets' });
  const { page } = phone;
  const ageNotice = getScreenText(page, 'Offline · last synced 3 hours ago');
  await waitUntilStored(page, ticket.title);
  await phone.restartApp('/history');
  await waitUntilStored(page, 'Maple Street job');
  await phone.goOffline();
  await page.clock.setSystemTime(Date.now() + 3.5 * 3_600_000);

  await phone.restartApp('/history');

  await expect(page.getByText('Maple Street job')).toBeVisible();
  await expect(ageNotice).toBeVisible();

  await pressBack(page);
  await phone.openTab('Tickets');
  await expect(page.getByRole('radio', { name: 'Open 1' })).toBeVisible();
  await expect(ageNotice).toBeVisible();

  await page.getByRole('button', { name: ticket.title }).click();
  await expect(page.getByText('It smells burnt.')).toBeVisible();
  await expect(ageNotice).toBeVisible();
});

test('a scan, a faulty return and a report after a cold start offline all sync later', async ({
  openPhone,
}) => {
  const phone = await openPhone(luis);
  const { page } = phone;
  await waitUntilStored(page, drill.name);
  await phone.goOffline();
  await phone.restartApp('/scan');

  await scanTool(phone, drill);
  await confirmCheckOut(page);
  await checkInAsFaulty(phone, ladder);
  await phone.restartApp(`/report-problem?toolId=${drill.id}`);
  await page.getByRole('button', { name: 'Damaged cord' }).click();
  await page.getByRole('radio', { name: 'Low' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await phone.openTab('Tickets');

  await expect(page.getByRole('button', { name: 'Damaged cord' })).toContainText('Pending sync');
  await expect(page.getByRole('button', { name: "Won't turn on" })).toContainText('Pending sync');

  await openQueue(phone);
  await phone.goOnline();

  await expect(page.getByText('Nothing waiting to send')).toBeVisible();
  expect(await luis.getTool(drill)).toMatchObject({
    holder_name: 'Luis Ortega',
    open_tickets: [{ title: 'Damaged cord' }],
  });
  expect(await luis.getTool(ladder)).toMatchObject({ status: 'needs_repair', holder_id: null });
});
