import { readFile } from 'node:fs/promises';

import { confirmCheckOut } from './support/field-steps';
import {
  buildToolCsv,
  chooseFile,
  receiveFile,
  renderFirstLabel,
  throttleUploads,
} from './support/file-steps';
import { expect, test } from './support/fixtures';

const TOOL_LIST = 'Tool list\n\nItem;Tool #;Site\nImpact Drill;00120;München\nStep Ladder;;Yard\n';

test('an empty organisation imports, prints labels and checks out by a printed code', async ({
  organisation,
  openPhone,
}) => {
  const phone = await openPhone(organisation.admin, { path: '/admin' });
  const { page } = phone;

  await page.getByRole('button', { name: 'Import and export' }).click();
  await page.getByRole('button', { name: 'Import a spreadsheet' }).click();
  await chooseFile(page, 'tools.csv', TOOL_LIST);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Import 2 tools' }).click();
  await page.getByRole('button', { name: 'Print labels' }).click();
  await page.getByRole('button', { name: 'All unlabelled tools' }).click();
  await page.getByRole('radio', { name: 'Letter' }).click();
  const pdfPath = await receiveFile(page, 'Print');
  await phone.restartApp('/scan');
  phone.showLabelImage(await renderFirstLabel(pdfPath));
  await confirmCheckOut(page);

  await expect
    .poll(() => organisation.admin.findTool('00120'))
    .toMatchObject({ name: 'Impact Drill', location: 'München', status: 'checked_out' });
});

test('a changed mapping decides what is imported', async ({ organisation, openPhone }) => {
  const { page } = await openPhone(organisation.admin, { path: '/admin/import' });
  await chooseFile(page, 'vans.csv', 'Name,Tag,Kit\nLuis,D-01,Impact Drill\n');

  await page.getByRole('button', { name: /^Name/ }).click();
  await page.getByRole('radio', { name: 'Kit' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Import 1 tool' }).click();
  await page.getByRole('button', { name: 'View tools' }).click();

  await expect(page.getByRole('button', { name: 'Impact Drill' })).toContainText('D-01');
});

test('a slow upload shows its progress', async ({ organisation, openPhone }) => {
  const { page } = await openPhone(organisation.admin, { path: '/admin/import' });
  await throttleUploads(page, 20_000);

  await chooseFile(page, 'tools.csv', buildToolCsv(20_000));

  await expect(page.getByRole('progressbar', { name: /^Uploading… [1-9]\d?%/ })).toBeVisible();
});

test('a large import mounts only the visible rows of the tool list', async ({
  organisation,
  openPhone,
}) => {
  const { page } = await openPhone(organisation.admin);
  await page.getByRole('button', { name: 'Import a spreadsheet' }).click();
  await chooseFile(page, 'tools.csv', buildToolCsv(1200));
  await page.getByRole('button', { name: 'Continue' }).click();

  await page.getByRole('button', { name: 'Import 1,200 tools' }).click();

  await expect(page.getByRole('heading', { name: '1,200 tools imported' })).toBeVisible();
  await expect(page.getByText('All 1,200')).toBeAttached();
  expect(await page.getByText('Clamp').count()).toBeLessThan(100);
});

test('an exported workbook restores a tool that was edited since', async ({
  organisation,
  openPhone,
}) => {
  const { admin } = organisation;
  const fields = { name: 'Drill, 1/2"', asset_tag: '00120', location: 'München', model: '=1+1' };
  const drill = await admin.createTool(fields);
  const { page } = await openPhone(admin, { path: '/admin/import-export' });
  await page.getByRole('button', { name: /^Tools/ }).click();
  const workbook = await readFile(await receiveFile(page, 'Export and share'));
  await admin.patch(`/tools/${drill.id}`, { name: 'Saw', location: null, model: null });

  await page.getByRole('button', { name: 'Import a spreadsheet' }).click();
  await chooseFile(page, 'tools.xlsx', workbook);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('switch', { name: 'Update existing tools' }).click();
  await page.getByRole('button', { name: 'Update 1 tool' }).click();

  await expect(page.getByRole('heading', { name: '1 tool updated' })).toBeVisible();
  expect(await admin.getTool(drill)).toMatchObject(fields);
});
