import { expect, test } from './support/fixtures';

test("an admin changes the organisation's name and time zone", async ({
  organisation: { admin },
  openPhone,
}) => {
  const { page } = await openPhone(admin, { path: '/more' });

  await page.getByRole('button', { name: 'Organisation name' }).click();
  await page.getByRole('textbox', { name: 'Organisation name' }).fill('Shop B');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Time zone' }).click();
  await page.getByRole('searchbox').fill('wellington');
  await page.getByRole('radio', { name: 'Wellington' }).click();

  await expect(page.getByRole('button', { name: 'Time zone' })).toContainText('New Zealand');
  expect(await admin.get('/me')).toMatchObject({
    organisation: { name: 'Shop B', time_zone: 'Pacific/Auckland' },
  });
});
