import { expect, test } from '../support/fixtures';
import { createEmail } from '../support/server';

test('acceptance check 1: New organisation', async ({ openPhone }) => {
  const email = createEmail('dana');
  const phone = await openPhone(null);
  const { page } = phone;

  await phone.signIn(email);
  await page.getByLabel('Organisation name').fill('Shop A');
  await page.getByLabel('Your name').fill('Dana Reyes');
  await page.getByRole('button', { name: 'Create organisation' }).click();

  await expect(page.getByText('No tools yet — add one')).toBeVisible();
  await expect(page.getByText(/^Shop A/)).toBeVisible();
  await phone.openTab('Admin');
  await page.getByRole('button', { name: /^Users/ }).click();
  const row = page.getByRole('button', { name: email });
  await expect(row).toContainText('Dana Reyes');
  await expect(row).toContainText('Admin');
});
