import { expect, test } from '../support/screenshot-fixtures';
import { createEmail, readSignInCode } from '../support/server';

test('sign-in: email, code and a new organisation', async ({ openPhone, captureScreen }) => {
  const email = createEmail('dana');
  const { page } = await openPhone(null);
  await page.getByLabel('Work email').fill(email);
  await captureScreen('sign-in');

  await page.getByRole('button', { name: 'Send code' }).click();
  const code = await readSignInCode(email);
  await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await page.getByLabel('6-digit code').fill(code.slice(0, 4));
  await captureScreen('sign-in-wrong-code');

  await page.getByLabel('6-digit code').fill(code);
  await page.getByLabel('Organisation name').fill('Northside Electric');
  await page.getByLabel('Your name').clear();
  await page.getByRole('button', { name: 'Create organisation' }).click();
  await expect(page.getByText('Enter your name')).toBeVisible();
  await captureScreen('sign-in-create-organisation');
});

test('sign-in: server unreachable', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone(null);
  await phone.page.getByLabel('Work email').fill('dana@example.com');
  await phone.goOffline();
  await phone.page.getByRole('button', { name: 'Send code' }).click();
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await captureScreen('sign-in-offline');
});

test('sign-in: not invited', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone(null);
  // The dev server lets every address create an organisation.
  await phone.page.route('**/auth/verify', (route) =>
    route.fulfill({ status: 403, json: { code: 'invite_required', message: '' } }),
  );
  await phone.signIn(createEmail('luis'));
  await expect(phone.page.getByText('Ask your administrator for an invite')).toBeVisible();
  await captureScreen('sign-in-not-invited');
});

test('sign-in: first time after an invite', async ({ organisation, openPhone, captureScreen }) => {
  const email = createEmail('luis');
  await organisation.admin.post('/invites', { email, role: 'employee' });
  const phone = await openPhone(null);
  await phone.signIn(email);
  await expect(phone.page.getByLabel('Your name')).toHaveValue('Luis');
  await captureScreen('sign-in-name');
});

test('sign-in: deactivated', async ({ organisation, openPhone, captureScreen }) => {
  const { user } = await organisation.addMember('Luis Ortega');
  await organisation.admin.patch(`/users/${user.id}`, { active: false });
  const phone = await openPhone(null);
  await phone.signIn(user.email);
  await expect(phone.page.getByText("Can't sign in")).toBeVisible();
  await captureScreen('sign-in-deactivated');
});

test('sign-in: after a session ends', async ({ organisation, openPhone, captureScreen }) => {
  const json = { code: 'unauthenticated', message: '' };
  const { page } = await openPhone(organisation.admin, {
    beforeStart: (page) => page.route(/\/tools\?/, (route) => route.fulfill({ status: 401, json })),
  });
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await captureScreen('sign-in-session-ended');
});
