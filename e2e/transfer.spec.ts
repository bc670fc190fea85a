import { chooseCondition, scanTool } from './support/field-steps';
import { expect, test } from './support/fixtures';
import { offerTool } from './support/tool-steps';

test('a tool is handed over between two phones and keeps its due time', async ({
  organisation,
  openPhone,
}) => {
  const luis = await organisation.addMember('Luis Ortega');
  const sam = await organisation.addMember('Sam Okafor');
  const drill = await luis.checkOut(await organisation.admin.createTool({ default_due_days: 3 }));
  const { page: luisPage } = await openPhone(luis, { path: '/my-tools' });
  const { page: samPage } = await openPhone(sam, { path: '/my-tools' });

  await luisPage.getByRole('button', { name: 'Hand over' }).click();
  await luisPage.getByRole('radio', { name: 'Sam Okafor' }).click();
  await luisPage.getByRole('button', { name: 'Offer to Sam Okafor' }).click();
  await expect(luisPage.getByText('Offered to Sam Okafor')).toBeVisible();
  expect(await luis.getTool(drill)).toMatchObject({ holder_id: luis.user.id });

  await samPage.getByRole('button', { name: 'Accept' }).click();
  await chooseCondition(samPage, 'Usable with issue');
  await samPage.getByRole('button', { name: 'Accept tool' }).click();

  await expect(samPage.getByRole('button', { name: 'Check in: Impact Drill' })).toBeVisible();
  await expect(luisPage.getByText('You have no tools checked out')).toBeVisible();
  expect(await sam.getTool(drill)).toMatchObject({
    holder_id: sam.user.id,
    due_at: drill.due_at,
    last_condition: 'issue',
    offer_id: null,
  });
});

test('the recipient scans an offered tool and declines it', async ({ organisation, openPhone }) => {
  const { admin } = organisation;
  const luis = await organisation.addMember('Luis Ortega');
  const drill = await admin.checkOut(await admin.createTool());
  await offerTool(admin, drill, luis);
  const phone = await openPhone(luis, { path: '/scan' });

  await scanTool(phone, drill);
  await phone.page.getByRole('button', { name: 'Decline' }).click();
  await phone.page.getByRole('button', { name: 'Yes, decline' }).click();

  await expect(phone.page.getByRole('heading', { name: 'Take over' })).toBeHidden();
  await expect
    .poll(() => admin.getTool(drill))
    .toMatchObject({ holder_id: admin.user.id, offer_id: null });
});

test('the holder cancels an offer', async ({ organisation, openPhone }) => {
  const { admin } = organisation;
  const drill = await admin.checkOut(await admin.createTool());
  await offerTool(admin, drill, await organisation.addMember('Luis Ortega'));
  const { page } = await openPhone(admin, { path: '/my-tools' });

  await page.getByRole('button', { name: 'Cancel offer' }).click();

  await expect(page.getByRole('button', { name: 'Hand over' })).toBeVisible();
  expect(await admin.getTool(drill)).toMatchObject({ holder_id: admin.user.id, offer_id: null });
});
