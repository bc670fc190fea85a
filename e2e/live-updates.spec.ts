import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { checkOutFromList } from './support/offline-steps';

function refuseSockets(page: Page): Promise<void> {
  return page.routeWebSocket(/socket\.io/, (socket) => socket.close());
}

test('a check-out on one phone appears on another', async ({ organisation, openPhone }) => {
  const drill = await organisation.admin.createTool();
  const adminPhone = await openPhone(organisation.admin);
  const employeePhone = await openPhone(await organisation.addMember('Luis Ortega'));
  const toolRow = adminPhone.page.getByRole('button', { name: drill.name });
  await expect(toolRow).toContainText('Available');

  await checkOutFromList(employeePhone, drill);

  await expect(toolRow).toContainText('Luis Ortega');
});

test("an admin's comment appears on the reporter's open ticket", async ({
  organisation,
  openPhone,
}) => {
  const luis = await organisation.addMember('Luis Ortega');
  const ticket = await luis.reportProblem(await organisation.admin.createTool());
  const path = `/tickets/${ticket.id}`;
  const reporterPhone = await openPhone(luis, { path });
  const adminPhone = await openPhone(organisation.admin, { path });
  await expect(reporterPhone.page.getByText('reported this')).toBeVisible();

  await adminPhone.page.getByRole('textbox', { name: 'Comment' }).fill('New switch ordered.');
  await adminPhone.page.getByRole('button', { name: 'Send comment' }).click();

  await expect(reporterPhone.page.getByText('New switch ordered.')).toBeVisible();
});

test('with sockets down, a change arrives within a minute', async ({
  organisation: { admin },
  openPhone,
}) => {
  const drill = await admin.createTool();
  const { page } = await openPhone(admin, {
    path: '/tickets',
    beforeStart: (page) => Promise.all([refuseSockets(page), page.clock.install()]),
  });
  await expect(page.getByText('No open tickets')).toBeVisible();

  const ticket = await admin.reportProblem(drill);
  await page.clock.fastForward('01:00');

  await expect(page.getByText(ticket.title)).toBeVisible();
  await expect(page.getByText('1 tool waiting on repairs')).toBeVisible();
});

test('with sockets down, reconnecting sends queued work and catches up', async ({
  organisation,
  openPhone,
}) => {
  const { admin } = organisation;
  const drill = await admin.createTool();
  const ladder = await admin.createTool({ name: 'Step Ladder', asset_tag: 'L-01' });
  const luis = await organisation.addMember('Luis Ortega');
  const phone = await openPhone(luis, { beforeStart: refuseSockets });
  const ladderRow = phone.page.getByRole('button', { name: ladder.name });
  await expect(ladderRow).toContainText('Available');
  await phone.goOffline();
  await checkOutFromList(phone, drill);
  await admin.checkOut(ladder);

  await phone.goOnline();

  await expect(ladderRow).toContainText('Dana Reyes');
  await expect.poll(() => admin.getTool(drill)).toMatchObject({ holder_name: 'Luis Ortega' });
});
