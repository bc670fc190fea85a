import { chooseFile } from '../support/file-steps';
import { scrollToEnd } from '../support/screen-capture';
import { expect, test } from '../support/screenshot-fixtures';

const TOOL_LIST = [
  'Northside Electric tool list',
  'Item,Tool #,Type,Site,Brand,Purchased,Cost,Supplier',
  'Hammer Drill,NE-101,Power tools,Van 2,Makita,2024-02-13,249,Toolline',
  'Circular Saw,NE-102,Power tools,Shelf A3,DeWalt,2023-11-25,189,Toolline',
  'Step Ladder,,Access,Yard,Werner,2022-06-30,120,Depot',
  'Pipe Wrench,NE-101,Hand tools,Van 1,Ridgid,2021-01-15,45,Depot',
  ',NE-105,Hand tools,Van 1,,,,',
  'Cordless high-torque impact wrench with friction ring and two batteries,NE-106,,,,,,',
  'Impact Drill,D-01,Power tools,Van 2,Makita,2020-05-02,199,Toolline',
  ...Array.from({ length: 45 }, (_row, index) => `Clamp,NE-${200 + index},Hand tools,Yard,,,,`),
].join('\n');

test('import steps', async ({ organisation, openPhone, captureScreen }) => {
  await organisation.admin.createTool({ name: 'Impact Drill', asset_tag: 'D-01' });
  const { page } = await openPhone(organisation.admin, { path: '/admin/import' });
  await captureScreen('import-file');

  await chooseFile(page, 'Tool list 2027.csv', TOOL_LIST);
  await expect(page.getByText('5 of 8 columns matched')).toBeVisible();
  await captureScreen('import-columns');
  await scrollToEnd(page.getByText('Supplier'));
  await captureScreen('import-columns-unused');

  await page.getByRole('button', { name: /^Asset tag/ }).click();
  await captureScreen('import-column-picker');
  await page.getByRole('radio', { name: 'Tool #' }).click();

  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('No name or model')).toBeVisible();
  await captureScreen('import-review');

  await page.getByRole('button', { name: 'Import 48 tools' }).click();
  await expect(page.getByText('48 tools imported')).toBeVisible();
  await captureScreen('import-result');
});

test('import of unusual files', async ({ demo, openPhone, captureScreen }) => {
  const { page } = await openPhone(demo.admin, { path: '/admin/import' });
  await chooseFile(page, 'Tools.xls', Buffer.from('d0cf11e0', 'hex'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('import-refused');

  await chooseFile(page, `${'Copy of '.repeat(12)}tools.csv`, 'Kit,Kept in\nBand Saw,Van 2\n');
  await expect(page.getByText('Which column has the names?')).toBeVisible();
  await captureScreen('import-unmatched');

  await page.getByRole('button', { name: /^Name/ }).click();
  await page.getByRole('radio', { name: 'Kit' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Preview')).toBeVisible();
  await page.route('**/imports/tools', () => undefined);
  await page.getByRole('button', { name: 'Import 1 tool' }).click();
  await captureScreen('import-saving');
});

test('export', async ({ demo, openPhone, captureScreen }) => {
  const phone = await openPhone(demo.admin, { path: '/admin/import-export' });
  const { page } = phone;
  await captureScreen('import-export');

  await page.getByRole('button', { name: /^Tools/ }).click();
  await expect(page.getByText(/\d+ rows/)).toBeVisible();
  await captureScreen('export');

  await phone.goOffline();
  await page.getByRole('button', { name: 'Export and share' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('export-offline');
});

test('export above the Excel limit', async ({ demo, openPhone, captureScreen }) => {
  const { page } = await openPhone(demo.admin, { path: '/admin/import-export' });
  await page.route('**/exports/counts', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), events: 25_001 } });
  });
  await page.getByRole('button', { name: /^Activity/ }).click();
  await expect(page.getByText('Too large for an Excel file')).toBeVisible();
  await captureScreen('export-csv-only');
});
