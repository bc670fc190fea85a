import { expect, test } from '../support/fixtures';

test('acceptance check 11: Last admin guard', async ({ organisation, openPhone }) => {
  const { admin } = organisation;
  const { page } = await openPhone(admin, { path: '/admin/users' });

  await page.getByRole('button', { name: 'Dana Reyes (you)' }).click();
  await page.getByRole('button', { name: 'Make employee' }).click();
  await page.getByRole('button', { name: 'Change role' }).click();

  await expect(page.getByRole('alert')).toContainText('You are the last administrator');
  expect(await admin.get('/me')).toMatchObject({ user: { role: 'admin' } });
});
