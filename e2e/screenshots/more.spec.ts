import { LONGEST_USER_NAME } from '../support/longest-text';
import { scrollToEnd } from '../support/screen-capture';
import { expect, test } from '../support/screenshot-fixtures';

test('more: an admin and the time zone picker', async ({ demo, openPhone, captureScreen }) => {
  const { page } = await openPhone(demo.admin, { path: '/more' });
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await captureScreen('more');

  await page.getByRole('button', { name: 'Time zone' }).click();
  await expect(page.getByRole('radio', { checked: true })).toBeVisible();
  await captureScreen('more-time-zone');
});

test('more: notifications are blocked', async ({ demo, openPhone, captureScreen }) => {
  const { page } = await openPhone(demo.employee, {
    path: '/more',
    notificationPermission: 'blocked',
  });
  await expect(page.getByText('Allow in Settings')).toBeVisible();
  await scrollToEnd(page.getByRole('button', { name: 'Sign out' }));
  await captureScreen('more-notifications-off');
});

test('more: an employee with the longest name', async ({
  organisation,
  openPhone,
  captureScreen,
}) => {
  const employee = await organisation.addMember(LONGEST_USER_NAME);
  const phone = await openPhone(employee, { path: '/more' });
  const { page } = phone;
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await captureScreen('more-long-text');

  await phone.goOffline();
  await page.getByRole('button', { name: 'Edit your name' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Max Trinidad');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('more-edit-name-offline');
});
