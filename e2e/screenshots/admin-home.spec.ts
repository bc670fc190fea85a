import { expect, test } from '../support/screenshot-fixtures';
import { getServerUrl } from '../support/server';

test('admin home', async ({ demo, openPhone, captureScreen }) => {
  const phone = await openPhone(demo.admin, { path: '/admin' });
  await expect(phone.page.getByText(/active · 2 invited/)).toBeVisible();
  await expect(phone.page.getByRole('button', { name: /^Open tickets: / })).toBeVisible();
  await captureScreen('admin-home');

  await phone.goOffline();
  await expect(phone.page.getByText(/^Offline/).last()).toBeVisible();
  await captureScreen('admin-home-offline');
});

test('admin home, first steps', async ({ organisation, openPhone, captureScreen }) => {
  const { page } = await openPhone(organisation.admin, { path: '/admin' });
  await expect(page.getByText('Get set up')).toBeVisible();
  await captureScreen('admin-home-first-steps');

  await organisation.admin.createTool({ qr_value: null });
  await expect(page.getByText('1 of 3 steps done')).toBeVisible();
  await captureScreen('admin-home-second-step');
});

test('admin home, offline without data', async ({ demo, openPhone, captureScreen }) => {
  const { page } = await openPhone(demo.admin, {
    path: '/admin',
    beforeStart: (page) => page.route(`${getServerUrl()}/**`, (route) => route.abort()),
  });
  await expect(page.getByText('Connect to the internet to load the overview.')).toBeVisible();
  await captureScreen('admin-home-no-data');
});
