import { randomUUID } from 'node:crypto';

import { scrollToEnd } from '../support/screen-capture';
import { expect, test } from '../support/screenshot-fixtures';

test('tool form, new tool', async ({ demo, openPhone, captureScreen }) => {
  const phone = await openPhone(demo.admin, { path: '/admin/tools/new' });
  const { page } = phone;
  const saveButton = page.getByRole('button', { name: 'Save', exact: true });
  await expect(page.getByRole('button', { name: 'Saws', exact: true })).toBeAttached();
  await captureScreen('tool-form');

  await page.getByRole('textbox', { name: 'Name' }).fill('Hammer Drill');
  await page.getByLabel('Asset tag').fill('d-01');
  await page.getByLabel('QR label').fill('NE-D-01');
  await saveButton.click();
  await expect(page.getByText(/is already used by/)).toBeVisible();
  await captureScreen('tool-form-field-error');

  await page.getByLabel('Asset tag').fill('D-99');
  await saveButton.click();
  await expect(page.getByText('Label already in use')).toBeVisible();
  await captureScreen('tool-form-move-label');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await phone.goOffline();
  await saveButton.click();
  await expect(page.getByText(/Can't reach the server/)).toBeVisible();
  await captureScreen('tool-form-offline');
});

test('tool form, existing tool', async ({ demo, openPhone, captureScreen }) => {
  const { page } = await openPhone(demo.admin, { path: '/admin/tools' });
  await page.getByRole('searchbox').fill('d-0');
  await captureScreen('manage-tools');

  await page.getByRole('button', { name: /D-03/ }).click();
  await expect(page.getByLabel('Asset tag')).toHaveValue('D-03');
  await captureScreen('tool-form-edit');

  await scrollToEnd(page.getByRole('button', { name: 'Retire this tool' }));
  await captureScreen('tool-form-edit-end');
});

test('tool form, not found', async ({ demo, openPhone, captureScreen }) => {
  const { page } = await openPhone(demo.admin, { path: `/admin/tools/${randomUUID()}` });
  await expect(page.getByText("Can't find this tool")).toBeVisible();
  await captureScreen('tool-form-not-found');
});

test('tool form, saving', async ({ demo, openPhone, captureScreen }) => {
  const { page } = await openPhone(demo.admin, { path: '/admin/tools/new' });
  await page.getByRole('textbox', { name: 'Name' }).fill('Hammer Drill');
  await page.getByLabel('Asset tag').fill('D-99');
  await page.route('**/tools', () => undefined);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await captureScreen('tool-form-saving');
});
