import { screen } from '@testing-library/react-native';

import type { CurrentUser } from '@/api/generated';

import {
  advanceTime,
  createTestApp,
  fillField,
  pressButton,
  pressControl,
  type TestApp,
} from '../support/render-app';

let app: TestApp;
let admin: CurrentUser;

beforeEach(() => {
  app = createTestApp();
  admin = app.database.addUser({ role: 'admin', email: 'dana@example.com' });
});

async function openFilledForm(text: string) {
  await app.renderApp(admin, '/admin/users/invite');
  await fillField('Email addresses', text);
}

it('invites one person with the chosen role', async () => {
  await openFilledForm(' Luis@Example.com ');
  await pressControl('radio', 'Admin');

  await pressButton('Send invite');

  expect(await screen.findByText('Invite sent')).toBeOnTheScreen();
  expect(app.database.invites).toMatchObject([{ email: 'luis@example.com', role: 'admin' }]);
});

it('says at the field that an address already belongs to a user', async () => {
  await openFilledForm('dana@example.com');

  await pressButton('Send invite');

  expect(await screen.findByHintText(/already in your organisation/)).toHaveAccessibleName(
    'Email addresses',
  );
});

it('keeps the addresses when the phone is offline', async () => {
  await openFilledForm('luis@example.com');
  await app.setOnline(false);

  await pressButton('Send invite');

  expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email addresses')).toHaveDisplayValue('luis@example.com');
});

it('names the limit for a list of 201 addresses', async () => {
  await openFilledForm(Array.from({ length: 201 }, (_, index) => `${index}@example.com`).join());

  await pressButton('Send 201 invites');

  expect(screen.getByText('Invite up to 200 people at a time')).toBeOnTheScreen();
});

it('returns only the invalid addresses of a list to the form', async () => {
  const results = [
    { email: 'luis@example.com', outcome: 'invited' },
    { email: 'sam@example', outcome: 'invalid_email' },
  ];
  app.fakeApi.overrideRoute('POST /invites/batch', { status: 200, body: { results } });
  await openFilledForm('luis@example.com, sam@example');
  await pressButton('Send 2 invites');

  await pressButton('Fix 1 address');

  expect(screen.getByLabelText('Email addresses')).toHaveDisplayValue('sam@example');
});

describe('a pending invite', () => {
  beforeEach(async () => {
    app.database.addInvite(admin, { email: 'sam@example.com', sent_at: '2024-07-12T12:00:00Z' });
    await app.renderApp(admin, '/admin/users');
    await pressButton('sam@example.com');
  });

  it('can be sent again', async () => {
    await pressButton('Resend');
    await advanceTime(2000);

    expect(screen.getByText('Invited just now')).toBeOnTheScreen();
  });

  it('leaves the list when it is revoked', async () => {
    await pressButton('Revoke');
    await advanceTime(2000);

    expect(screen.getByRole('radio', { name: 'Invited 0' })).toBeOnTheScreen();
  });
});
