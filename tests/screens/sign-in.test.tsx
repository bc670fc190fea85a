import { screen } from '@testing-library/react-native';

import * as dates from '@/lib/dates';

import { Refusal } from '../../dev/fake-api/refusal';
import {
  advanceTime,
  createTestApp,
  fillField,
  pressButton,
  type TestApp,
} from '../support/render-app';

const EMAIL = 'dana@example.com';

let app: TestApp;

beforeEach(() => {
  app = createTestApp();
});

async function requestCode(email = EMAIL) {
  await app.renderApp(null);
  await fillField('Work email', email);
  await pressButton('Send code');
}

async function signIn(email = EMAIL) {
  await requestCode(email);
  await fillField('6-digit code', app.fakeApi.getSignInCode(email)!);
}

async function createOrganisation(name: string) {
  await fillField('Organisation name', name);
  await fillField('Your name', 'Dana Reyes');
  await pressButton('Create organisation');
}

it('opens Tools once a member enters the mailed code', async () => {
  app.database.addUser({ email: EMAIL });

  await signIn();

  expect(await screen.findByRole('heading', { name: 'Tools' })).toBeOnTheScreen();
});

it('trims and lower-cases the email address', async () => {
  await requestCode(' Dana@Example.com ');

  expect(app.fakeApi.listRequests('POST /auth/request-code')).toMatchObject([
    { body: { email: EMAIL } },
  ]);
});

it.each(['dana+tools@example.com', 'dana%41@example.com'])('signs in %s', async (email) => {
  app.database.addUser({ email });

  await signIn(email);

  expect(await screen.findByRole('heading', { name: 'Tools' })).toBeOnTheScreen();
});

it('shows a field error for text that is not an email address', async () => {
  await requestCode('dana');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email address/);
});

it('asks the user to try again when the server is unreachable', async () => {
  app.fakeApi.switches.isOffline = true;

  await requestCode();

  expect(await screen.findByRole('alert')).toHaveTextContent(/Can't reach the server.*try again/);
});

it('accepts a pasted code that contains a space', async () => {
  await requestCode();

  await fillField('6-digit code', '123 456');

  expect(app.fakeApi.listRequests('POST /auth/verify')).toMatchObject([
    { body: { code: '123456' } },
  ]);
});

it('clears a wrong code', async () => {
  app.fakeApi.overrideRoute('POST /auth/verify', new Refusal(400, 'invalid_code', 'Wrong code'));

  await signIn();

  await screen.findByText('Wrong code');
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

it('keeps the code when its request times out', async () => {
  app.fakeApi.overrideRoute('POST /auth/verify', 'timeout');

  await signIn();

  await screen.findByRole('alert');
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue(/^\d{6}$/);
});

it('says how long a locked address must wait', async () => {
  const message = 'Too many tries. Try again in 15 minutes.';
  app.fakeApi.overrideRoute('POST /auth/verify', new Refusal(429, 'rate_limited', message));

  await signIn();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('disables resending right after a code was sent', async () => {
  await requestCode();

  expect(await screen.findByRole('button', { name: /^Resend in/ })).toBeDisabled();
});

it('sends a new code after 30 seconds', async () => {
  await requestCode();
  await advanceTime(30_000);

  await pressButton('Resend code');

  expect(await screen.findByText(/We sent a new code/)).toBeOnTheScreen();
});

it('tells an uninvited address to ask for an invite', async () => {
  app.database.addUser({ role: 'admin' });

  await signIn();

  expect(await screen.findByText('Ask your administrator for an invite')).toBeOnTheScreen();
});

it('refuses a deactivated user', async () => {
  app.database.addUser({ email: EMAIL, active: false });

  await signIn();

  expect(await screen.findByRole('heading', { name: "Can't sign in" })).toBeOnTheScreen();
});

it('saves the name that an invited user enters at the first sign-in', async () => {
  app.database.addInvite(app.database.addUser({ role: 'admin' }), { email: EMAIL });
  await signIn();

  await fillField('Your name', 'Dana Reyes');
  await pressButton('Continue');

  await screen.findByRole('heading', { name: 'Tools' });
  expect(app.database.users.at(-1)).toMatchObject({ email: EMAIL, display_name: 'Dana Reyes' });
});

it("suggests the first user's name from their address", async () => {
  await signIn('dana.reyes+tools@example.com');

  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Dana Reyes');
});

it('lets the first user create an organisation', async () => {
  await signIn();

  await createOrganisation('Shop A');

  expect(await screen.findByText(/^Shop A/)).toBeOnTheScreen();
});

it.each([
  ['Pacific/Auckland', 'Pacific/Auckland'],
  ['GMT+05:30', 'UTC'],
])('creates the organisation of a phone in %s with the time zone %s', async (zone, expected) => {
  jest.spyOn(dates, 'getDeviceTimeZone').mockReturnValueOnce(zone);
  await signIn();

  await createOrganisation('Shop A');

  expect(app.database.organisation?.time_zone).toBe(expected);
});

it('says why a session ended', async () => {
  app.fakeApi.overrideRoute('GET /tools', new Refusal(401, 'unauthenticated', 'Sign in'));

  await app.renderApp(app.database.addUser());

  expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
});
