import type { EventPage } from '@/api/generated';

import { expect, test } from '../support/fixtures';
import { checkOutFromList, openQueue, waitUntilStored } from '../support/offline-steps';

test('acceptance check 8: Offline queue', async ({ organisation, openPhone }) => {
  const drill = await organisation.admin.createTool();
  const luis = await organisation.addMember('Luis Ortega');
  const phone = await openPhone(luis);
  const toolRow = phone.page.getByRole('button', { name: drill.name });
  await expect(toolRow).toContainText('Available');
  await phone.goOffline();

  await checkOutFromList(phone, drill);

  await expect(toolRow).toContainText('Pending sync');
  expect(await luis.getTool(drill)).toMatchObject({ status: 'available' });

  await phone.goOnline();

  await expect(toolRow).not.toContainText('Pending sync');
  await expect(toolRow).toContainText('Checked out');
  expect(await luis.getTool(drill)).toMatchObject({
    status: 'checked_out',
    holder_name: 'Luis Ortega',
  });
});

test('acceptance check 8: Offline queue, with a restart while offline', async ({
  organisation: { admin },
  openPhone,
}) => {
  const drill = await admin.createTool();
  const phone = await openPhone(admin);
  const { page } = phone;
  await waitUntilStored(page, drill.name);
  await phone.goOffline();
  await checkOutFromList(phone, drill);

  await phone.restartApp();

  await expect(page.getByRole('button', { name: drill.name })).toContainText('Pending sync');

  await openQueue(phone);
  await phone.goOnline();

  await expect(page.getByText('Nothing waiting to send')).toBeVisible();
  const events = await admin.get<EventPage>(`/tools/${drill.id}/events`);
  expect(events.items.map((event) => event.type)).toEqual(['check_out', 'tool_created']);
});
