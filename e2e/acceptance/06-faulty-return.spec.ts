import { addPhoto, chooseCondition, scanTool } from '../support/field-steps';
import { expect, test } from '../support/fixtures';

test('acceptance check 6: Faulty return', async ({ organisation, openPhone }) => {
  const drill = await organisation.admin.createTool();
  const luis = await organisation.addMember('Luis Ortega');
  await luis.checkOut(drill);
  const phone = await openPhone(luis, { path: '/scan' });
  const { page } = phone;

  await scanTool(phone, drill);
  await addPhoto(page);
  await chooseCondition(page, 'Not working');
  await expect(page.getByRole('button', { name: 'Save check-in' })).toHaveCount(0);
  await page.getByRole('button', { name: 'Next: report problem' }).click();
  await page.getByRole('button', { name: 'Save check-in' }).click();

  await expect(page.getByRole('alert')).toContainText('at least 3 characters');

  await page.getByRole('button', { name: "Won't turn on" }).click();
  await page.getByRole('button', { name: 'Save check-in' }).click();

  await expect(page).toHaveURL(/\/scan$/);
  await expect
    .poll(() => luis.getTool(drill))
    .toMatchObject({
      status: 'needs_repair',
      holder_id: null,
      open_tickets: [{ title: "Won't turn on", severity: 'high' }],
    });
});
