import { LONGEST_TOOL_FIELDS } from '../support/longest-text';
import { pressBack } from '../support/offline-steps';
import { expect, test } from '../support/screenshot-fixtures';
import { selectMenuItem } from '../support/tool-steps';

const DEMO_STATES = [
  { name: 'available', assetTag: 'D-03' },
  { name: 'held-by-colleague', assetTag: 'T-11' },
  { name: 'offered', assetTag: 'T-06' },
  { name: 'retired', assetTag: 'D-07' },
];

for (const { name, assetTag } of DEMO_STATES) {
  test(`tool detail: ${name}`, async ({ demo, openPhone, captureScreen }) => {
    const tool = await demo.employee.findTool(assetTag);
    const { page } = await openPhone(demo.employee, { path: `/tools/${tool.id}` });
    await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
    await captureScreen(`tool-detail-${name}`);
  });
}

test('tool detail: held, its menu and sheets', async ({ demo, openPhone, captureScreen }) => {
  const saw = await demo.admin.findTool('S-07');
  const { page } = await openPhone(demo.admin, { path: `/tools/${saw.id}` });
  await expect(page.getByText('Open tickets')).toBeVisible();
  await captureScreen('tool-detail');

  await page.getByRole('button', { name: 'More actions' }).click();
  await captureScreen('tool-detail-menu');

  await page.getByRole('button', { name: 'Change due time' }).click();
  await page.getByRole('radio', { name: 'In 3 days' }).click();
  await captureScreen('due-time');

  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await selectMenuItem(page, 'Report missing');
  await page.getByRole('button', { name: 'Report missing' }).click();
  await expect(page.getByText('Say where it was last seen')).toBeVisible();
  await captureScreen('report-missing');
});

test('tool detail: missing', async ({ demo, openPhone, captureScreen }) => {
  const level = await demo.admin.findTool('M-01');
  const { page } = await openPhone(demo.admin, { path: `/tools/${level.id}` });
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await captureScreen('tool-detail-missing');

  await page.getByRole('button', { name: 'Mark as found' }).click();
  await expect(page.getByLabel('Where was it?')).toBeVisible();
  await captureScreen('mark-found');

  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await selectMenuItem(page, 'Write off');
  await expect(page.getByLabel('Reason')).toBeVisible();
  await captureScreen('write-off');
});

test('tool detail: repaired but not confirmed', async ({
  organisation,
  openPhone,
  captureScreen,
}) => {
  const { admin } = organisation;
  const drill = await admin.createTool(LONGEST_TOOL_FIELDS);
  const ticket = await admin.reportProblem(drill);
  await admin.patch(`/tickets/${ticket.id}`, { status: 'in_progress' });
  await admin.patch(`/tickets/${ticket.id}`, { status: 'resolved', resolution: 'New switch' });
  const { page } = await openPhone(admin, { path: `/tools/${drill.id}` });
  await expect(page.getByRole('button', { name: 'Confirm Good' })).toBeVisible();
  await captureScreen('tool-detail-confirm-good');

  await selectMenuItem(page, 'Retire');
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeVisible();
  await captureScreen('retire');
});

test('tool detail: not found, and offline', async ({ demo, openPhone, captureScreen }) => {
  const phone = await openPhone(demo.employee, { path: `/tools/${crypto.randomUUID()}` });
  const { page } = phone;
  await expect(page.getByText("Can't find this tool")).toBeVisible();
  await captureScreen('tool-detail-not-found');

  await pressBack(page);
  await page.getByRole('searchbox').fill('G-04');
  await phone.goOffline();
  await page.getByRole('button', { name: 'G-04' }).click();
  await expect(page.getByText('Connect to the internet to load the history.')).toBeVisible();
  await captureScreen('tool-detail-offline');
});
