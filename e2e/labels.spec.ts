import { renderBarcode } from './support/barcodes';
import { expect, test } from './support/fixtures';

test('bought labels are bound in a row, with no tap between scans', async ({
  organisation,
  openPhone,
}) => {
  const { admin } = organisation;
  const drill = await admin.createTool({ name: 'Impact Drill', qr_value: null });
  const ladder = await admin.createTool({ name: 'Step Ladder', asset_tag: 'L-06', qr_value: null });
  const phone = await openPhone(admin, { path: '/admin/bind-labels' });

  await phone.showLabel('BOUGHT-001');
  await expect(phone.page.getByText('D-01 is labelled')).toBeVisible();
  await phone.showLabel('BOUGHT-002');

  await expect(phone.page.getByText('Every tool has a label')).toBeVisible();
  expect((await admin.getTool(drill)).qr_value).toBe('BOUGHT-001');
  expect((await admin.getTool(ladder)).qr_value).toBe('BOUGHT-002');
});

for (const format of ['Code128', 'Code39', 'DataMatrix'] as const) {
  test(`a ${format} label can be bound`, async ({ organisation, openPhone }) => {
    const drill = await organisation.admin.createTool({ qr_value: null });
    const phone = await openPhone(organisation.admin, { path: '/admin/bind-labels' });

    phone.showLabelImage(await renderBarcode('A00120', format));

    await expect
      .poll(() => organisation.admin.getTool(drill))
      .toMatchObject({ qr_value: 'A00120' });
  });
}
