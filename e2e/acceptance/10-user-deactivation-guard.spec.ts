import { expect, test } from '../support/fixtures';

test('acceptance check 10: User deactivation guard', async ({ organisation, openPhone }) => {
  const { admin } = organisation;
  const luis = await organisation.addMember('Luis Ortega');
  await luis.checkOut(await admin.createTool());
  const { page } = await openPhone(admin, { path: '/admin/users' });

  await page.getByRole('button', { name: luis.user.email }).click();
  await expect(page.getByRole('heading', { name: 'Holds 1 tool' })).toBeVisible();
  await page.getByRole('button', { name: 'Deactivate Luis Ortega' }).click();

  await expect(page.getByText('User holds 1 tool')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Impact Drill' })).toBeVisible();
  expect(await admin.get(`/users/${luis.user.id}`)).toMatchObject({ active: true });
  await expect(admin.patch(`/users/${luis.user.id}`, { active: false })).rejects.toThrow(
    'User holds 1 tool',
  );
});
