import { expect, test } from '../support/fixtures';

test('acceptance check 9: Camera denied', async ({ organisation, openPhone }) => {
  await organisation.admin.createTool();
  const phone = await openPhone(organisation.admin, { cameraPermission: 'denied' });
  const { page } = phone;

  await phone.openTab('Scan');

  await expect(page.getByText('Pegboard needs the camera to scan labels')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();

  await page.getByLabel('Asset tag').fill('D-01');
  await page.getByRole('button', { name: 'Find tool' }).click();

  await expect(page.getByRole('heading', { name: 'Check out Impact Drill' })).toBeVisible();
});
