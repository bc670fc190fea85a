import { getQueuePrefix } from '@/db/storage-keys';

import { LONGEST_TOOL_FIELDS } from '../support/longest-text';
import {
  checkInAsFaulty,
  checkOutFromList,
  openQueue,
  pressBack,
  waitUntilStored,
  writeStoredValue,
} from '../support/offline-steps';
import { expect, test } from '../support/screenshot-fixtures';

test('offline: pending work after a cold start', async ({ demo, openPhone, captureScreen }) => {
  const availableTool = await demo.employee.findTool('D-01');
  const heldTool = await demo.employee.findTool('D-02');
  const phone = await openPhone(demo.employee, { path: '/tickets' });
  const { page } = phone;
  await waitUntilStored(page, 'Blade clamp sticks');
  await waitUntilStored(page, heldTool.id);
  await phone.goOffline();
  await phone.openTab('Tools');
  await page.getByRole('searchbox').fill(availableTool.asset_tag);
  await checkOutFromList(phone, availableTool);
  await checkInAsFaulty(phone, heldTool);

  await phone.restartApp(`/tools/${heldTool.id}`);
  await expect(page.getByRole('heading', { name: heldTool.name })).toBeVisible();
  await captureScreen('offline-tool-detail');

  await pressBack(page);
  await phone.openTab('My Tools');
  await captureScreen('offline-my-tools');

  await page.getByRole('button', { name: 'My history' }).click();
  await captureScreen('offline-history');

  await pressBack(page);
  await phone.openTab('Tickets');
  await captureScreen('offline-tickets');

  await openQueue(phone);
  await captureScreen('queue-offline');

  await pressBack(page);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen('more-sign-out-unsent');
});

test('offline: an action being sent', async ({ demo, openPhone, captureScreen }) => {
  const phone = await openPhone(demo.employee, {
    beforeStart: (page) => page.route('**/media', () => undefined),
  });
  await checkInAsFaulty(phone, await demo.employee.findTool('D-02'));
  await openQueue(phone);
  await expect(phone.page.getByText('Sending…')).toBeVisible();
  await expect(phone.page.getByRole('status')).toBeHidden();
  await captureScreen('queue-sending');
});

test('offline: refused and stalled actions', async ({ organisation, openPhone, captureScreen }) => {
  const { admin } = organisation;
  const ladder = await admin.createTool({ name: 'Step Ladder', asset_tag: 'L-06' });
  const hammer = await admin.createTool(LONGEST_TOOL_FIELDS);
  const luis = await organisation.addMember('Luis Ortega');
  await luis.checkOut(ladder);
  const phone = await openPhone(luis);
  const { page } = phone;
  await waitUntilStored(page, ladder.name);
  await phone.goOffline();
  await checkInAsFaulty(phone, ladder);
  await checkOutFromList(phone, hammer);
  await admin.checkIn(ladder, { force: true });
  const json = { code: 'internal_error', message: '' };
  await page.route(/\/tools\/.+\/check-out/, (route) => route.fulfill({ status: 500, json }));
  await openQueue(phone);

  // Each network change causes an attempt, and an action stalls after five.
  await expect(async () => {
    await phone.goOnline();
    expect(await page.getByText('Newer work waits').isVisible()).toBe(true);
  }).toPass({ timeout: 60_000 });
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen('queue-attention');

  await page.getByRole('button', { name: `Discard: Check in ${ladder.name}` }).click();
  await captureScreen('queue-discard');

  await page.getByRole('button', { name: 'Discard it' }).click();
  await page.getByRole('button', { name: `Discard: Check out ${hammer.name}` }).click();
  await page.getByRole('button', { name: 'Discard it' }).click();
  await expect(page.getByText('Nothing waiting to send')).toBeVisible();
  await captureScreen('queue-empty');
});

test('offline: an unreadable action', async ({ demo, openPhone, captureScreen }) => {
  const { user } = demo.employee;
  const phone = await openPhone(demo.employee);
  const { page } = phone;
  const entry = { key: `${getQueuePrefix(user.id)}corrupt`, value: 'invalid JSON' };
  await waitUntilStored(page, user.id);
  await page.evaluate(writeStoredValue, entry);
  await waitUntilStored(page, entry.value);
  await phone.restartApp('/queue');
  await expect(page.getByText("1 saved action can't be read")).toBeVisible();
  await captureScreen('queue-unreadable');
});
