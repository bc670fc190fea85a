import { addPhoto, chooseCondition, takePhoto } from '../support/field-steps';
import { expect, test } from '../support/screenshot-fixtures';

test('check-in: each step', async ({ demo, openPhone, captureScreen }) => {
  const phone = await openPhone(demo.admin, { path: '/scan' });
  const { page } = phone;
  await phone.showLabel(await demo.admin.findTool('S-07'));
  await page.getByRole('button', { name: 'Save check-in' }).click();
  phone.hideLabel();
  await captureScreen('check-in-errors');

  await page.getByRole('button', { name: 'Add photo' }).click();
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  await captureScreen('check-in-camera');

  await takePhoto(page);
  await chooseCondition(page, 'Good');
  await captureScreen('check-in');

  await chooseCondition(page, 'Not working');
  await page.getByRole('button', { name: 'Next: report problem' }).click();
  await page.getByRole('button', { name: "Won't turn on" }).click();
  await captureScreen('check-in-problem');
});

test('check-in: forced', async ({ demo, openPhone, captureScreen }) => {
  const ladder = await demo.admin.findTool('L-02');
  const { page } = await openPhone(demo.admin, { path: `/check-in?toolId=${ladder.id}` });
  await expect(page.getByText('Checking in for')).toBeVisible();
  await captureScreen('check-in-forced');
});

test('report problem: errors', async ({ demo, openPhone, captureScreen }) => {
  const drill = await demo.admin.findTool('D-01');
  const { page } = await openPhone(demo.employee, { path: `/report-problem?toolId=${drill.id}` });
  for (let photoCount = 0; photoCount < 3; photoCount += 1) await addPhoto(page);
  await page.getByRole('button', { name: 'Send report' }).click();
  await captureScreen('report-problem');
});

test('return all: each step', async ({ demo, openPhone, captureScreen }) => {
  const tools = await Promise.all(['D-02', 'D-04'].map((tag) => demo.admin.findTool(tag)));
  const toolIds = tools.map(({ id }) => id).join(',');
  const phone = await openPhone(demo.employee, { path: `/return-all?toolIds=${toolIds}` });
  const { page } = phone;
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  await phone.goOffline();
  await captureScreen('return-all');

  await takePhoto(page);
  await captureScreen('return-all-review');

  await chooseCondition(page, 'Usable with issue');
  await page.getByRole('button', { name: 'Next: report problem' }).click();
  await page.getByRole('button', { name: 'Damaged cord' }).click();
  await captureScreen('return-all-problem');

  await page.getByRole('button', { name: 'Save check-in' }).click();
  await page.getByRole('button', { name: 'Skip' }).click();
  await expect(page.getByText('1 of 2 checked in')).toBeVisible();
  await captureScreen('return-all-result');
});

test('return all: nothing to return', async ({ organisation, openPhone, captureScreen }) => {
  const { page } = await openPhone(organisation.admin, { path: '/return-all' });
  await expect(page.getByText('Nothing to return')).toBeVisible();
  await captureScreen('return-all-empty');
});
