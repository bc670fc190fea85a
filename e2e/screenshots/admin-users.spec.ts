import { randomUUID } from 'node:crypto';

import { scrollToEnd } from '../support/screen-capture';
import { expect, test } from '../support/screenshot-fixtures';
import { createEmail, getServerUrl } from '../support/server';

const LONGEST_NAME =
  'Maximiliana Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh de Villanueva';

test('users', async ({ demo, openPhone, captureScreen }) => {
  const { page } = await openPhone(demo.admin, { path: '/admin/users' });
  await expect(page.getByText('Dana Reyes (you)')).toBeVisible();
  await captureScreen('users');

  await page.getByRole('button', { name: /^Owen/ }).scrollIntoViewIfNeeded();
  await scrollToEnd(page.getByRole('button', { name: /^Owen/ }));
  await captureScreen('users-end');

  await page
    .getByRole('button', { name: /Invited .* ago/ })
    .first()
    .click();
  await captureScreen('users-pending-invite');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByLabel('Search by name or email').fill('zelda');
  await captureScreen('users-no-matches');
});

test('users, offline without data', async ({ demo, openPhone, captureScreen }) => {
  const { page } = await openPhone(demo.admin, {
    path: '/admin/users',
    beforeStart: (page) => page.route(`${getServerUrl()}/**`, (route) => route.abort()),
  });
  await expect(page.getByText('Connect to the internet to load the users.')).toBeVisible();
  await captureScreen('users-no-data');
});

test('user who holds tools', async ({ demo, openPhone, captureScreen }) => {
  const { page } = await openPhone(demo.admin, { path: `/admin/users/${demo.employee.user.id}` });
  await expect(page.getByText(/^Holds \d/)).toBeVisible();
  await captureScreen('user');

  await page.getByRole('button', { name: 'Deactivate Luis Ortega' }).click();
  await page.getByRole('checkbox').first().click();
  await captureScreen('user-holds-tools');
});

test('user not found', async ({ demo, openPhone, captureScreen }) => {
  const { page } = await openPhone(demo.admin, { path: `/admin/users/${randomUUID()}` });
  await expect(page.getByText("Can't find this user")).toBeVisible();
  await captureScreen('user-not-found');
});

test('only admin', async ({ organisation, openPhone, captureScreen }) => {
  const { page } = await openPhone(organisation.admin, { path: '/admin/users' });
  await expect(page.getByText("It's just you so far")).toBeVisible();
  await captureScreen('users-only-admin');

  await page.getByText('Dana Reyes (you)').click();
  await page.getByRole('button', { name: 'Make employee' }).click();
  await page.getByRole('button', { name: 'Change role' }).click();
  await expect(page.getByText(/last administrator/)).toBeVisible();
  await captureScreen('user-last-admin');
});

test('user with the longest name', async ({ organisation, openPhone, captureScreen }) => {
  const { user } = await organisation.addMember(LONGEST_NAME);
  const { page } = await openPhone(organisation.admin, { path: `/admin/users/${user.id}` });
  await page.getByRole('button', { name: /^Deactivate / }).click();
  await captureScreen('user-deactivate-dialog');

  await page.getByRole('button', { name: 'Deactivate user' }).click();
  await expect(page.getByRole('status')).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen('user-deactivated');
});

test('invite', async ({ organisation, openPhone, captureScreen }) => {
  const { page } = await openPhone(organisation.admin, { path: '/admin/users/invite' });
  await expect(page.getByLabel('Email addresses')).toBeVisible();
  await captureScreen('invite');

  const emails = [
    createEmail('luis'),
    createEmail('sam'),
    'maya@example',
    organisation.admin.user.email,
  ];
  await page.getByLabel('Email addresses').fill(emails.join('\n'));
  await page.getByRole('button', { name: 'Send 4 invites' }).click();
  await expect(page.getByText('2 of 4 invites sent')).toBeVisible();
  await captureScreen('invite-results');

  await page.getByRole('button', { name: 'Fix 1 address' }).click();
  await page.getByRole('button', { name: 'Send invite' }).click();
  await expect(page.getByText('Enter a valid email address')).toBeVisible();
  await captureScreen('invite-field-error');
});
