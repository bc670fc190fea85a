import { addPhoto } from './support/field-steps';
import { expect, test } from './support/fixtures';

test('the tag d-01 is refused beside D-01', async ({ organisation: { admin }, openPhone }) => {
  await admin.createTool({ asset_tag: 'D-01' });
  const { page } = await openPhone(admin, { path: '/admin/tools/new' });

  await page.getByRole('textbox', { name: 'Name' }).fill('Hammer Drill');
  await page.getByLabel('Asset tag').fill('d-01');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByRole('alert')).toContainText('Tag D-01 is already used by Impact Drill');
  await expect(page.getByLabel('Asset tag')).toBeFocused();
});

test('an edit saves a photo and every field', async ({ organisation: { admin }, openPhone }) => {
  const drill = await admin.createTool({ location: 'Van 2' });
  const { page } = await openPhone(admin, { path: `/admin/tools/${drill.id}` });

  await addPhoto(page);
  await page.getByLabel('Category').fill('Drills');
  await page.getByLabel('Location').fill('');
  await page.getByLabel('Default due period').fill('3');
  await page.getByLabel('Manufacturer').fill('Makita');
  await page.getByLabel('Model').fill('XDT13');
  await page.getByLabel('Serial number').fill('00120');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByText('Impact Drill saved')).toBeVisible();
  expect(await admin.getTool(drill)).toMatchObject({
    qr_value: drill.qr_value,
    photo_key: expect.any(String),
    category: 'Drills',
    location: null,
    default_due_days: 3,
    manufacturer: 'Makita',
    model: 'XDT13',
    serial_number: '00120',
  });
});

test('a label in use moves after confirmation', async ({ organisation: { admin }, openPhone }) => {
  const drill = await admin.createTool({ qr_value: 'LABEL-1' });
  const saw = await admin.createTool({ name: 'Jigsaw', asset_tag: 'S-01' });
  const { page } = await openPhone(admin, { path: `/admin/tools/${saw.id}` });

  await page.getByLabel('QR label').fill('LABEL-1');
  await page.getByRole('button', { name: 'Save changes' }).click();
  await page.getByRole('button', { name: 'Move label' }).click();

  await expect(page.getByText('Jigsaw saved')).toBeVisible();
  expect(await admin.getTool(saw)).toMatchObject({ qr_value: 'LABEL-1' });
  expect(await admin.getTool(drill)).toMatchObject({ qr_value: null });
});
