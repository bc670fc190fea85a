import { chooseCondition, scanBatch } from '../support/field-steps';
import { expect, test } from '../support/screenshot-fixtures';

test('scan: viewfinder and manual entry', async ({ demo, openPhone, captureScreen }) => {
  const { page } = await openPhone(demo.employee, { path: '/scan' });
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await captureScreen('scan');

  await page.getByRole('button', { name: 'Type a tag' }).click();
  await page.getByLabel('Asset tag').fill('Z-99');
  await page.getByRole('button', { name: 'Find tool' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('scan-unknown-tag');
});

test('scan: camera permission', async ({ demo, openPhone, captureScreen }) => {
  const phone = await openPhone(demo.employee, { path: '/scan', cameraPermission: 'prompt' });
  await expect(phone.page.getByText('Turn on the camera')).toBeVisible();
  await captureScreen('scan-camera-not-asked');

  phone.setCameraPermission('denied');
  await phone.page.getByRole('button', { name: 'Allow camera' }).click();
  await expect(phone.page.getByText('Camera access is off')).toBeVisible();
  await captureScreen('scan-camera-denied');
});

test('scan: camera error', async ({ demo, openPhone, captureScreen }) => {
  const phone = await openPhone(demo.employee);
  await phone.page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('Camera in use'));
  });
  await phone.openTab('Scan');
  await expect(phone.page.getByText("The camera didn't start")).toBeVisible();
  await captureScreen('scan-camera-error');
});

test('scan: unknown label', async ({ demo, openPhone, captureScreen }) => {
  const phone = await openPhone(demo.admin, { path: '/scan' });
  await phone.showLabel('LABEL-004217');
  await expect(phone.page.getByText('Label not registered')).toBeVisible();
  await captureScreen('scan-unknown-label');

  await phone.page.getByRole('button', { name: 'Bind to tool' }).click();
  await captureScreen('scan-bind-to-tool');
});

test('scan: several tools', async ({ demo, openPhone, captureScreen }) => {
  const tags = ['D-01', 'D-03', 'L-02', 'S-04'];
  const tools = await Promise.all(tags.map((tag) => demo.admin.findTool(tag)));
  const phone = await openPhone(demo.admin, { path: '/scan' });
  const { page } = phone;
  await page.getByRole('radio', { name: 'Several' }).click();
  await scanBatch(phone, tools);
  await captureScreen('scan-batch');

  await page.getByRole('button', { name: /D-03/ }).click();
  await chooseCondition(page, 'Not working');
  await captureScreen('scan-batch-condition');

  await chooseCondition(page, 'Usable with issue');
  await phone.showLabel(await demo.admin.findTool('S-07'));
  await expect(page.getByText('5 scanned')).toBeVisible();
  await phone.showLabel(tools[0]!);
  await expect(page.getByText('Already scanned')).toBeVisible();
  await captureScreen('scan-batch-mixed');

  await phone.goOffline();
  await page.getByRole('button', { name: 'Check out 3' }).click();
  await expect(page.getByText('3 of 5 checked out')).toBeVisible();
  await captureScreen('scan-batch-result');
});
