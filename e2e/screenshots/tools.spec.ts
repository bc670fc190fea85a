import { LONGEST_TOOL_FIELDS } from '../support/longest-text';
import { expect, test } from '../support/screenshot-fixtures';

test('tools: list, filter, search and offline', async ({ demo, openPhone, captureScreen }) => {
  const phone = await openPhone(demo.admin);
  const { page } = phone;
  await expect(page.getByText(/synced just now/)).toBeVisible();
  await captureScreen('tools');

  await phone.goOffline();
  await page.getByRole('radio', { name: /^Overdue/ }).click();
  await captureScreen('tools-overdue-offline');

  await page.getByRole('searchbox').fill('theodolite');
  await expect(page.getByText('No matching tools')).toBeVisible();
  await captureScreen('tools-no-matches');

  await page.getByRole('searchbox').fill('saw');
  await captureScreen('tools-other-matches');
});

test('tools: empty, then the longest text', async ({ organisation, openPhone, captureScreen }) => {
  const { page } = await openPhone(organisation.admin);
  await expect(page.getByText('No tools yet — add one')).toBeVisible();
  await captureScreen('tools-empty');

  const tool = await organisation.admin.createTool(LONGEST_TOOL_FIELDS);
  await expect(page.getByText(tool.name)).toBeVisible();
  await captureScreen('tools-long-text');

  await page.getByRole('radio', { name: 'Checked out 0' }).click();
  await captureScreen('tools-empty-filter');
});

test('unknown link', async ({ demo, openPhone, captureScreen }) => {
  const { page } = await openPhone(demo.employee, { path: '/no-such-route' });
  await expect(page.getByText('Nothing here')).toBeVisible();
  await captureScreen('not-found');
});
