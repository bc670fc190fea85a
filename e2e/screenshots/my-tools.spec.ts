import { LONGEST_TOOL_FIELDS, LONGEST_USER_NAME } from '../support/longest-text';
import { pressBack } from '../support/offline-steps';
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

  await pressBack(page);
  await page.getByRole('button', { name: 'Hand over' }).first().click();
  await page.getByRole('radio').nth(1).click();
  await captureScreen('hand-over');

  await phone.goOffline();
  await page.getByRole('searchbox').fill('Zebedee');
  await expect(page.getByText('No matching colleagues')).toBeVisible();
  await captureScreen('hand-over-offline-no-matches');
});

test('my tools: an offer, then Hand over offline', async ({ demo, openPhone, captureScreen }) => {
  const phone = await openPhone(demo.employee, { path: '/my-tools' });
  const { page } = phone;
  await expect(page.getByText('Offered to you')).toBeVisible();
  await captureScreen('my-tools-offer');

  await page.getByRole('button', { name: 'Accept' }).click();
  await page.getByRole('radio', { name: 'Good' }).click();
  await captureScreen('accept-transfer');

  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await phone.goOffline();
  await page.getByRole('button', { name: 'Hand over' }).first().click();
  await expect(page.getByText('to load your colleagues')).toBeVisible();
  await captureScreen('hand-over-offline');
});

test('my tools: empty, then every state', async ({ organisation, openPhone, captureScreen }) => {
  const { admin } = organisation;
  const phone = await openPhone(admin, { path: '/my-tools' });
  await expect(phone.page.getByText('You have no tools checked out')).toBeVisible();
  await captureScreen('my-tools-empty');

  await phone.page.getByRole('button', { name: 'My history' }).click();
  await expect(phone.page.getByRole('heading', { name: 'My history' })).toBeVisible();
  await expect(phone.page.getByRole('progressbar')).toBeHidden();
  await captureScreen('my-history-empty');
  await pressBack(phone.page);

  const colleague = await organisation.addMember(LONGEST_USER_NAME);
  const hammer = await admin.createTool({ ...LONGEST_TOOL_FIELDS, default_due_days: 365 });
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
