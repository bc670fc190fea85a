import { expect, test } from '../support/fixtures';

test('acceptance check 7: Admin ticket work', async ({ organisation: { admin }, openPhone }) => {
  const drill = await admin.createTool();
  const ticket = await admin.reportProblem(drill, { severity: 'high' });
  const { page } = await openPhone(admin, { path: '/tickets' });

  await page.getByRole('button', { name: ticket.title }).click();
  await expect(page.getByText('Needs repair')).toBeVisible();
  await page.getByRole('button', { name: 'Start work' }).click();
  await expect(page.getByLabel('Status: In progress')).toBeVisible();
  await page.getByRole('button', { name: 'Resolve ticket' }).click();
  await page.getByRole('radio', { name: 'Good' }).click();
  await page.getByRole('button', { name: 'Mark as resolved' }).click();

  await expect(page.getByLabel('Status: Resolved')).toBeVisible();
  await expect(page.getByRole('button', { name: drill.name })).toContainText('Available');
  expect(await admin.get(`/tickets/${ticket.id}`)).toMatchObject({
    status: 'resolved',
    tool: { status: 'available', last_condition: 'good' },
  });
});
