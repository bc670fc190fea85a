import { LONGEST_TOOL_FIELDS } from '../support/longest-text';
import { expect, test } from '../support/screenshot-fixtures';

test('activity', async ({ demo, openPhone, captureScreen }) => {
  const { page } = await openPhone(demo.admin, { path: '/admin/activity' });
  await expect(page.getByText(/ checked in$/).first()).toBeAttached();
  await captureScreen('activity');

  await page.getByRole('button', { name: /^Tool filter/ }).click();
  await captureScreen('activity-tool-picker');

  await page.getByRole('dialog').getByRole('button', { name: /G-04/ }).click();
  await page.getByRole('button', { name: /^Person filter/ }).click();
  await captureScreen('activity-user-picker');
});

test('activity, filtered', async ({ demo, openPhone, captureScreen }) => {
  const { page } = await openPhone(demo.admin, { path: '/admin/activity' });
  await page.getByRole('button', { name: /^Person filter/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: /^Owen/ }).click();
  await page.getByRole('button', { name: /^Date filter/ }).click();
  await captureScreen('activity-dates');

  await page.getByRole('button', { name: 'Yesterday', exact: true }).click();
  await expect(page.getByText('No matching activity')).toBeVisible();
  await captureScreen('activity-no-matches');
});

test('activity, empty, then the longest text offline', async ({
  organisation: { admin },
  openPhone,
  captureScreen,
}) => {
  const phone = await openPhone(admin, { path: '/admin/activity' });
  await expect(phone.page.getByText('No history yet')).toBeVisible();
  await captureScreen('activity-empty');

  const tool = await admin.checkOut(await admin.createTool(LONGEST_TOOL_FIELDS));
  await admin.checkIn(tool, { note: 'Left it on charge by the side door. '.repeat(13) });
  await expect(phone.page.getByText(/^Left it on charge/)).toBeVisible();
  await phone.goOffline();
  await captureScreen('activity-long-text-offline');
});
