import { expect, test } from '../support/screenshot-fixtures';

test('more: an admin and the time zone picker', async ({ demo, openPhone, captureScreen }) => {
  const { page } = await openPhone(demo.admin, { path: '/more' });
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await captureScreen('more');

  await page.getByRole('button', { name: 'Time zone' }).click();
  await expect(page.getByRole('radio', { checked: true })).toBeVisible();
  await captureScreen('more-time-zone');
});

test('more: an employee with the longest name', async ({
  organisation,
  openPhone,
  captureScreen,
}) => {
  const employee = await organisation.addMember(
    'Maximiliana Wolfeschlegelsteinhausen-Featherstonehaugh de la Santísima Trinidad',
  );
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
