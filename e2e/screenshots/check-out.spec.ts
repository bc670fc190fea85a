import { chooseCondition, confirmCheckOut, scanTool } from '../support/field-steps';
import { LONGEST_TOOL_FIELDS } from '../support/longest-text';
import { disableToastTimeout } from '../support/screen-capture';
import { expect, test } from '../support/screenshot-fixtures';

test('check-out: offline, from a scan', async ({ demo, openPhone, captureScreen }) => {
  const phone = await openPhone(demo.employee, { path: '/scan' });
  const { page } = phone;
  await phone.showLabel(await demo.admin.findTool('D-01'));
  await chooseCondition(page, 'Good');
  await captureScreen('check-out');

  await phone.goOffline();
  await confirmCheckOut(page);
  await expect(page.getByRole('button', { name: 'Scan this label again' })).toBeVisible();
  await captureScreen('scan-offline');
});

test('check-out: success toast', async ({ organisation, openPhone, captureScreen }) => {
  const drill = await organisation.admin.createTool({ default_due_days: 3 });
  const phone = await openPhone(organisation.admin, { path: '/scan' });
  await scanTool(phone, drill);
  await disableToastTimeout(phone.page);
  await confirmCheckOut(phone.page);
  await expect(phone.page.getByRole('status')).toBeVisible();
  await captureScreen('scan-toast');

  await phone.goOffline();
  await expect(phone.page.getByText(/^Offline/)).toBeVisible();
  await captureScreen('scan-toast-offline');
});

test('check-out: not working, as an admin', async ({ organisation, openPhone, captureScreen }) => {
  const tool = await organisation.admin.createTool({
    ...LONGEST_TOOL_FIELDS,
    default_due_days: 14,
  });
  await organisation.admin.reportProblem(tool, { title: 'Depth stop is loose', severity: 'low' });
  const { page } = await openPhone(organisation.admin, { path: `/check-out?toolId=${tool.id}` });
  await expect(page.getByText('Depth stop is loose')).toBeVisible();
  await chooseCondition(page, 'Not working');
  await captureScreen('check-out-not-working');
});

test('check-out: refused', async ({ demo, openPhone, captureScreen }) => {
  const ladder = await demo.admin.findTool('L-02');
  const { page } = await openPhone(demo.employee, { path: `/check-out?toolId=${ladder.id}` });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('check-out-refused');
});

test('check-out: unknown tool', async ({ demo, openPhone, captureScreen }) => {
  const { page } = await openPhone(demo.employee, { path: '/check-out?toolId=unknown' });
  await expect(page.getByText("Can't find this tool")).toBeVisible();
  await captureScreen('check-out-not-found');
});
