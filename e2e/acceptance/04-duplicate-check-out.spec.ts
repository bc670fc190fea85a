import { scanTool } from '../support/field-steps';
import { expect, test } from '../support/fixtures';

test('acceptance check 4: Duplicate check-out', async ({ organisation, openPhone }) => {
  const drill = await organisation.admin.createTool();
  await organisation.admin.checkOut(drill);
  const phone = await openPhone(await organisation.addMember('Luis Ortega'), { path: '/scan' });
  const { page } = phone;

  await scanTool(phone, drill);

  await expect(page).toHaveURL(new RegExp(`/tools/${drill.id}`));
  await expect(page.getByText('Dana Reyes', { exact: true }).first()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Report problem' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Check out' })).toHaveCount(0);
});
