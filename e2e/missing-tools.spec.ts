import { confirmCheckOut, scanTool } from './support/field-steps';
import { expect, test } from './support/fixtures';
import { reportMissing, selectMenuItem } from './support/tool-steps';

test('a tool is reported missing offline, then found by whoever scans it', async ({
  organisation,
  openPhone,
}) => {
  const luis = await organisation.addMember('Luis Ortega');
  const sam = await organisation.addMember('Sam Okafor');
  const drill = await luis.checkOut(await organisation.admin.createTool());
  const luisPhone = await openPhone(luis, { path: `/tools/${drill.id}` });
  await expect(luisPhone.page.getByText('Luis Ortega checked out')).toBeVisible();

  await selectMenuItem(luisPhone.page, 'Report missing');
  await luisPhone.page.getByLabel('Where was it last seen?').fill('Elm Street job');
  await luisPhone.goOffline();
  await luisPhone.page.getByRole('button', { name: 'Report missing' }).click();
  await expect(luisPhone.page.getByText(/^Reported missing/)).toBeVisible();
  await luisPhone.goOnline();
  await expect.poll(() => sam.getTool(drill)).toMatchObject({ missing_since: expect.any(String) });

  const samPhone = await openPhone(sam, { path: '/scan' });
  await scanTool(samPhone, drill);
  await samPhone.page.getByRole('button', { name: 'Mark as found' }).click();

  await expect(luisPhone.page.getByText('Sam Okafor found it')).toBeVisible();
  expect(await sam.getTool(drill)).toMatchObject({ missing_since: null, holder_id: luis.user.id });
});

test('checking a found tool out clears its missing mark', async ({ organisation, openPhone }) => {
  const { admin } = organisation;
  const drill = await reportMissing(admin, await admin.createTool());
  const phone = await openPhone(admin, { path: '/scan' });

  await scanTool(phone, drill);
  await phone.page.getByRole('button', { name: 'Found it, check it out' }).click();
  await confirmCheckOut(phone.page);

  await expect
    .poll(() => admin.getTool(drill))
    .toMatchObject({ missing_since: null, holder_id: admin.user.id });
  await expect(phone.page).toHaveURL(/\/scan$/);
});

test('a write-off checks a missing tool in and retires it', async ({ organisation, openPhone }) => {
  const { admin } = organisation;
  const luis = await organisation.addMember('Luis Ortega');
  const drill = await luis.checkOut(await admin.createTool());
  await reportMissing(luis, drill);
  const { page } = await openPhone(admin, { path: `/tools/${drill.id}` });

  await selectMenuItem(page, 'Write off');
  await page.getByRole('button', { name: 'Write off', exact: true }).click();

  await expect(page.getByText('Dana Reyes checked in for Luis Ortega')).toBeVisible();
  expect(await admin.getTool(drill)).toMatchObject({ status: 'retired', holder_id: null });
});
