import { expect, test } from '../support/screenshot-fixtures';
import { offerTool, reportMissing } from '../support/tool-steps';

test('my tools: held, handover, offline and history', async ({
  demo,
  openPhone,
  captureScreen,
}) => {
  const phone = await openPhone(demo.admin, { path: '/my-tools' });
  const { page } = phone;
  await expect(page.getByRole('button', { name: 'Return all' })).toBeVisible();
  await captureScreen('my-tools');

  await page.getByRole('button', { name: 'My history' }).click();
  await expect(page.getByText('Dana Reyes checked out').first()).toBeVisible();
  await captureScreen('my-history');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Hand over' }).first().click();
  await page.getByRole('radio').nth(1).click();
  await captureScreen('hand-over');

  await phone.goOffline();
  await page.getByRole('searchbox').fill('Zebedee');
  await expect(page.getByText('No matching colleagues')).toBeVisible();
  await captureScreen('hand-over-offline-no-matches');
});

test('my tools: an offer', async ({ demo, openPhone, captureScreen }) => {
  const { page } = await openPhone(demo.employee, { path: '/my-tools' });
  await expect(page.getByText('Offered to you')).toBeVisible();
  await captureScreen('my-tools-offer');

  await page.getByRole('button', { name: 'Accept' }).click();
  await page.getByRole('radio', { name: 'Good' }).click();
  await captureScreen('accept-transfer');
});

test('my tools: empty, then every state', async ({ organisation, openPhone, captureScreen }) => {
  const { admin } = organisation;
  const phone = await openPhone(admin, { path: '/my-tools' });
  await expect(phone.page.getByText('You have no tools checked out')).toBeVisible();
  await captureScreen('my-tools-empty');

  const colleague = await organisation.addMember(
    'Maximiliana Featherstonehaugh-Cholmondeley de la Cruz y Fernández de Córdoba III',
  );
  const hammer = await admin.createTool({
    name: 'Cordless Brushless Rotary Hammer with Dust Extraction System',
    asset_tag: 'WAREHOUSE-NORTH-POWER-TOOLS-000000001234',
    default_due_days: 365,
  });
  const grinder = await admin.createTool({ name: 'Angle Grinder', asset_tag: 'G-04' });
  const level = await admin.createTool({ name: 'Laser Level', asset_tag: 'M-03' });
  await Promise.all([hammer, grinder, level].map((tool) => admin.checkOut(tool)));
  await offerTool(admin, hammer, colleague);
  await admin.reportProblem(grinder);
  await reportMissing(admin, level);
  await expect(phone.page.getByText('Missing', { exact: true })).toBeVisible();
  await phone.goOffline();
  await captureScreen('my-tools-states');
});

test('my tools: an offer that has ended', async ({ demo, openPhone, captureScreen }) => {
  const ladder = await demo.employee.findTool('L-02');
  const { page } = await openPhone(demo.employee, { path: `/accept-transfer?toolId=${ladder.id}` });
  await expect(page.getByText('No longer on offer')).toBeVisible();
  await captureScreen('accept-transfer-ended');
});
