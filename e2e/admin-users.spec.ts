import { expect, test } from './support/fixtures';
import { createEmail, listMails } from './support/server';

test('an invited person gets the mail and signs in', async ({ organisation, openPhone }) => {
  const email = createEmail('luis');
  const { page } = await openPhone(organisation.admin, { path: '/admin/users' });

  await page.getByRole('button', { name: 'Invite people' }).click();
  await page.getByLabel('Email addresses').fill(email);
  await page.getByRole('button', { name: 'Send invite' }).click();
  await expect(page.getByRole('button', { name: email })).toContainText('just now');
  await expect
    .poll(() => listMails(email))
    .toMatchObject([{ subject: 'Dana Reyes invited you to Shop A on Pegboard' }]);
  const luisPhone = await openPhone(null);
  await luisPhone.signIn(email);
  await luisPhone.page.getByLabel('Your name').fill('Luis Ortega');
  await luisPhone.page.getByRole('button', { name: 'Continue' }).click();

  await expect(luisPhone.page.getByText(/^Shop A/)).toBeVisible();
  await expect(page.getByRole('button', { name: email })).toContainText('Luis Ortega');
  await expect(page.getByRole('radio', { name: 'Invited 0' })).toBeVisible();
});

test('a pasted list gets a result for each address', async ({ organisation, openPhone }) => {
  const { admin } = organisation;
  const [luisEmail, samEmail] = [createEmail('luis'), createEmail('sam')];
  await admin.post('/invites', { email: samEmail, role: 'employee' });
  const { page } = await openPhone(admin, { path: '/admin/users/invite' });

  await page
    .getByLabel('Email addresses')
    .fill(`"Ortega, Luis" <${luisEmail}>; ${admin.user.email}\nSam\t${samEmail}\nmaya@example`);
  await page.getByRole('button', { name: 'Send 4 invites' }).click();

  await expect(page.getByText('1 of 4 invites sent')).toBeVisible();
  await expect(page.getByText(`${luisEmail}Invite sent`)).toBeVisible();
  await expect(page.getByText(`${admin.user.email}Already a user`)).toBeVisible();
  await expect(page.getByText(`${samEmail}Already invited`)).toBeVisible();
  await expect(page.getByText('maya@exampleNot a valid address')).toBeVisible();
});

test('an admin checks in the tools of someone who has left, and deactivates them', async ({
  organisation,
  openPhone,
}) => {
  const { admin } = organisation;
  const luis = await organisation.addMember('Luis Ortega');
  const drill = await luis.checkOut(await admin.createTool());
  const saw = await luis.checkOut(await admin.createTool({ name: 'Jigsaw', asset_tag: 'S-01' }));
  const { page } = await openPhone(admin, { path: `/admin/users/${luis.user.id}` });
  await expect(page.getByRole('heading', { name: 'Holds 2 tools' })).toBeVisible();

  await page.getByRole('button', { name: 'Deactivate Luis Ortega' }).click();
  await page.getByRole('checkbox', { name: 'Impact Drill' }).click();
  await page.getByRole('button', { name: 'Check in and deactivate' }).click();

  await expect(page.getByText('2 tools checked in · 1 marked missing')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Reactivate' })).toBeVisible();
  expect(await admin.getTool(drill)).toMatchObject({ holder_id: null, missing_since: null });
  expect(await admin.getTool(saw)).toMatchObject({
    holder_id: null,
    missing_since: expect.any(String),
  });
});

test('an admin who demotes themself loses the Admin tab', async ({ organisation, openPhone }) => {
  await organisation.addMember('Maya Chen', 'admin');
  const { page } = await openPhone(organisation.admin, { path: '/admin' });

  await page.getByRole('button', { name: /^Users/ }).click();
  await page.getByRole('button', { name: 'Dana Reyes (you)' }).click();
  await page.getByRole('button', { name: 'Make employee' }).click();
  await page.getByRole('button', { name: 'Change role' }).click();

  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Admin' })).toBeHidden();
});
