import { expect, test } from '../support/screenshot-fixtures';

const TOOL_LIST_URL = /\/tools\?/;

const SCREENS = [
  { name: 'tools', path: '/', requestUrl: TOOL_LIST_URL, subject: 'the tools' },
  { name: 'my-tools', path: '/my-tools', requestUrl: TOOL_LIST_URL, subject: 'your tools' },
  { name: 'tickets', path: '/tickets', requestUrl: /\/tickets\?/, subject: 'the tickets' },
  { name: 'admin-home', path: '/admin', requestUrl: TOOL_LIST_URL, subject: 'the overview' },
  { name: 'labels', path: '/admin/labels', requestUrl: TOOL_LIST_URL, subject: 'the tools' },
  { name: 'users', path: '/admin/users', requestUrl: /\/users\?/, subject: 'the users' },
  { name: 'activity', path: '/admin/activity', requestUrl: /\/events/, subject: 'the history' },
];

for (const { name, path, requestUrl, subject } of SCREENS) {
  test(`${name}: loading`, async ({ demo, openPhone, captureScreen }) => {
    const { page } = await openPhone(demo.admin, {
      path,
      beforeStart: (page) => page.route(requestUrl, () => undefined),
    });
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(`${name}-loading`);
  });

  test(`${name}: server error`, async ({ demo, openPhone, captureScreen }) => {
    const json = { code: 'internal_error', message: '' };
    const { page } = await openPhone(demo.admin, {
      path,
      beforeStart: (page) =>
        page.route(requestUrl, (route) => route.fulfill({ status: 500, json })),
    });
    await expect(page.getByRole('heading', { name: `Couldn't load ${subject}` })).toBeVisible();
    await captureScreen(`${name}-error`);
  });
}
