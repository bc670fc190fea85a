import { confirmCheckOut } from './support/field-steps';
import { expect, test } from './support/fixtures';

test('a label still in view after its check-out does not open check-in', async ({
  organisation,
  openPhone,
}) => {
  const drill = await organisation.admin.createTool();
  const phone = await openPhone(organisation.admin, { path: '/scan' });
  await phone.showLabel(drill);

  await confirmCheckOut(phone.page);

  await expect(phone.page.getByRole('button', { name: 'Scan this label again' })).toBeVisible();
  await expect(phone.page).toHaveURL(/\/scan$/);
});

test('an unknown label that an admin binds then opens its tool', async ({
  organisation,
  openPhone,
}) => {
  await organisation.admin.createTool({ qr_value: null });
  const phone = await openPhone(organisation.admin, { path: '/scan' });
  const { page } = phone;
  await phone.showLabel('LABEL-0042');

  await page.getByRole('button', { name: 'Bind to tool' }).click();
  await page.getByRole('button', { name: /Impact Drill/ }).click();
  await page.getByRole('button', { name: 'Scan this label again' }).click();

  await expect(page.getByRole('heading', { name: 'Check out Impact Drill' })).toBeVisible();
});

test('an unknown label reaches the new tool form unchanged', async ({
  organisation,
  openPhone,
}) => {
  const qrValue = 'https://tags.example/a%20b?id=1&kind=2#top';
  const phone = await openPhone(organisation.admin, { path: '/scan' });
  const { page } = phone;
  await phone.showLabel(qrValue);

  await page.getByRole('button', { name: 'Bind to tool' }).click();
  await page.getByRole('button', { name: 'Add a new tool' }).click();

  await expect(page.getByRole('textbox', { name: /QR/ })).toHaveValue(qrValue);
});
