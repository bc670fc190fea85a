import { LONGEST_TOOL_FIELDS, LONGEST_USER_NAME } from '../support/longest-text';
import { pressBack } from '../support/offline-steps';
import { scrollToEnd } from '../support/screen-capture';
import { expect, test } from '../support/screenshot-fixtures';

test('tickets: an admin lists, opens and resolves', async ({ demo, openPhone, captureScreen }) => {
  const phone = await openPhone(demo.admin, { path: '/tickets' });
  const { page } = phone;
  await expect(page.getByText('Damaged cord')).toBeVisible();
  await captureScreen('tickets');

  await page.getByRole('button', { name: 'Damaged cord' }).click();
  await expect(page.getByText('reported this')).toBeVisible();
  await captureScreen('ticket-open');

  await page.getByRole('button', { name: 'View photo 1 of 2' }).click();
  await captureScreen('photo-viewer');

  await page.getByRole('button', { name: 'Close photos' }).click();
  await pressBack(page);
  await page.getByRole('radio', { name: 'In progress' }).click();
  await page.getByRole('button', { name: 'Sparks from the motor' }).click();
  await scrollToEnd(page.getByRole('button', { name: 'Send comment' }));
  await captureScreen('ticket-comments');

  await page.getByRole('button', { name: 'Resolve ticket' }).click();
  await page.getByRole('radio', { name: 'Good' }).click();
  await page.getByLabel('Resolution note').fill('Fitted new brushes.');
  await captureScreen('ticket-resolve');

  await page.route('**/tickets/*', () => undefined);
  await page.getByRole('button', { name: 'Mark as resolved' }).click();
  await captureScreen('ticket-resolve-saving');
});

test('tickets: an employee follows their reports', async ({ demo, openPhone, captureScreen }) => {
  const phone = await openPhone(demo.employee, { path: '/tickets' });
  const { page } = phone;
  await expect(page.getByText('Blade clamp sticks')).toBeVisible();
  await captureScreen('tickets-employee');

  await page.getByRole('button', { name: "Won't start" }).click();
  await expect(page.getByText('closed this')).toBeVisible();
  await captureScreen('ticket-closed');

  await pressBack(page);
  await phone.goOffline();
  await page.getByRole('button', { name: 'Dust port is cracked' }).click();
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureScreen('ticket-offline');
});

test('tickets: empty, then the longest text', async ({
  organisation,
  openPhone,
  captureScreen,
}) => {
  const { page } = await openPhone(organisation.admin, { path: '/tickets' });
  await expect(page.getByText('No open tickets')).toBeVisible();
  await captureScreen('tickets-empty');

  const colleague = await organisation.addMember(LONGEST_USER_NAME, 'admin');
  const tool = await colleague.createTool(LONGEST_TOOL_FIELDS);
  const ticket = await colleague.reportProblem(tool, {
    title: 'The chuck slips under load and the dust extraction hose has split along its seam',
    description: 'It started this morning on the third floor. '.repeat(22),
  });
  await colleague.patch(`/tickets/${ticket.id}`, { assignee_id: colleague.user.id });
  await expect(page.getByText(ticket.title)).toBeVisible();
  await captureScreen('tickets-long-text');

  await page.getByRole('button', { name: ticket.title }).click();
  await expect(page.getByText('reported this')).toBeVisible();
  await captureScreen('ticket-long-text');
});

test('tickets: an employee with none', async ({ organisation, openPhone, captureScreen }) => {
  const employee = await organisation.addMember('Luis Ortega');
  const { page } = await openPhone(employee, { path: '/tickets' });
  await expect(page.getByText('No problems reported')).toBeVisible();
  await captureScreen('tickets-employee-empty');
});

test('tickets: offline with none cached', async ({ demo, openPhone, captureScreen }) => {
  const phone = await openPhone(demo.admin, { path: '/tickets' });
  await expect(phone.page.getByText('Damaged cord')).toBeVisible();
  await phone.goOffline();
  await phone.page.getByRole('radio', { name: 'Resolved' }).click();
  await expect(phone.page.getByText("You're offline")).toBeVisible();
  await captureScreen('tickets-offline');
});

test('tickets: not found', async ({ demo, openPhone, captureScreen }) => {
  const { page } = await openPhone(demo.employee, { path: `/tickets/${crypto.randomUUID()}` });
  await expect(page.getByText("Can't find this ticket")).toBeVisible();
  await captureScreen('ticket-not-found');
});
