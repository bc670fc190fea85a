import { expect, test } from '../support/fixtures';

test('acceptance check 2: Add tool with QR', async ({ organisation, openPhone }) => {
  const phone = await openPhone(organisation.admin);
  const { page } = phone;

  await page.getByRole('button', { name: 'Add a tool' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Impact Drill');
  await page.getByLabel('Asset tag').fill('D-01');
  await page.getByRole('button', { name: 'Scan label' }).click();
  await phone.showLabel('LABEL-0001');
  await expect(page.getByLabel('QR label')).toHaveValue('LABEL-0001');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByRole('button', { name: /^Impact Drill D-01/ })).toContainText('Available');
  await phone.openTab('Scan');
  await phone.showLabel('LABEL-0001');
  await expect(page.getByRole('heading', { name: 'Check out Impact Drill' })).toBeVisible();
});
