import { confirmCheckOut, scanTool } from '../support/field-steps';
import { expect, test } from '../support/fixtures';

test('acceptance check 3: Employee check-out', async ({ organisation, openPhone }) => {
  const drill = await organisation.admin.createTool();
  const luis = await organisation.addMember('Luis Ortega');
  const phone = await openPhone(luis);
  const { page } = phone;

  await phone.openTab('Scan');
  await scanTool(phone, drill);
  await confirmCheckOut(page);

  await expect(page.getByText('Impact Drill checked out')).toBeVisible();
  await expect(page).toHaveURL(/\/scan$/);
  await phone.openTab('Tools');
  const row = page.getByRole('button', { name: /Impact Drill/ });
  await expect(row).toContainText('Checked out');
  await expect(row).toContainText('Luis Ortega');
  await row.click();
  await expect(page.getByText('Luis Ortega checked out')).toBeVisible();
  await expect
    .poll(() => luis.getTool(drill))
    .toMatchObject({ status: 'checked_out', holder_id: luis.user.id, last_condition: 'good' });
});
