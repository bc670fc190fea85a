import { receiveFile } from '../support/file-steps';
import { LONGEST_TOOL_FIELDS } from '../support/longest-text';
import { expect, test } from '../support/screenshot-fixtures';

test('printing labels', async ({ demo, openPhone, captureScreen }) => {
  const { page } = await openPhone(demo.admin, { path: '/admin/labels' });
  await expect(page.getByText('All unlabelled tools')).toBeVisible();
  await captureScreen('labels');

  await page.getByRole('button', { name: 'Choose tools' }).click();
  await page.getByRole('searchbox').fill('d-0');
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen('labels-tool-picker');

  await page.getByRole('button', { name: 'Select all' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('radio', { name: 'Letter' }).click();
  await page.getByRole('radio', { name: 'Row 2, column 2' }).click();
  await captureScreen('labels-sheet');
});

test('blank labels', async ({ demo, openPhone, captureScreen }) => {
  const { page } = await openPhone(demo.admin, { path: '/admin/labels' });
  await page.getByRole('button', { name: 'Blank labels' }).click();
  await page.getByLabel('Number of labels').fill('5000');
  await page.getByRole('button', { name: 'Continue' }).click();
  await captureScreen('labels-blank-count');

  await page.getByLabel('Number of labels').fill('28');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('radio', { name: 'A4' }).click();
  await captureScreen('labels-sheet-a4');

  await receiveFile(page, 'Print');
  await captureScreen('labels-ready');
});

test('one label while offline', async ({ organisation, openPhone, captureScreen }) => {
  const tool = await organisation.admin.createTool(LONGEST_TOOL_FIELDS);
  const phone = await openPhone(organisation.admin, { path: `/admin/labels?toolId=${tool.id}` });
  await phone.page.getByRole('radio', { name: 'Roll' }).click();
  await phone.goOffline();
  await phone.page.getByRole('button', { name: 'Print', exact: true }).click();
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await captureScreen('labels-roll-offline');
});

test('binding labels', async ({ organisation, openPhone, captureScreen }) => {
  const { admin } = organisation;
  await admin.createTool({ name: 'Angle Grinder', asset_tag: 'G-04', qr_value: null });
  await admin.createTool({
    name: 'Circular Saw',
    asset_tag: 'S-07',
    location: 'Shelf A3',
    qr_value: null,
  });
  await admin.createTool({ ...LONGEST_TOOL_FIELDS, qr_value: null });
  const phone = await openPhone(admin, { path: '/admin/bind-labels' });
  const { page } = phone;
  await phone.showLabel('BOUGHT-001');
  await expect(page.getByText('G-04 is labelled')).toBeVisible();
  await captureScreen('bind-labels');

  await page.getByRole('button', { name: 'Skip' }).click();
  await phone.goOffline();
  await phone.showLabel('BOUGHT-002');
  await expect(page.getByText('Not saved')).toBeVisible();
  await captureScreen('bind-labels-failed');

  await phone.goOnline();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('You skipped 1 tool')).toBeVisible();
  await captureScreen('bind-labels-summary');
});

test('binding labels without the camera', async ({ demo, openPhone, captureScreen }) => {
  const { page } = await openPhone(demo.admin, {
    path: '/admin/bind-labels',
    cameraPermission: 'denied',
  });
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureScreen('bind-labels-denied');
});
