import { expect, test } from './support/fixtures';
import { selectMenuItem } from './support/tool-steps';

test("an admin changes a loan's due time", async ({ organisation, openPhone }) => {
  const { admin } = organisation;
  const luis = await organisation.addMember('Luis Ortega');
  const drill = await luis.checkOut(await admin.createTool({ default_due_days: 1 }));
  const { page } = await openPhone(admin, { path: `/tools/${drill.id}` });

  await selectMenuItem(page, 'Change due time');
  await page.getByRole('button', { name: /Due date$/ }).click();
  await page.getByLabel('Due date', { exact: true }).fill('2090-07-12');
  await page.getByRole('button', { name: /Due time$/ }).click();
  await page.getByLabel('Due time', { exact: true }).fill('16:30');
  await page.getByRole('button', { name: 'Save due time' }).click();

  await expect(
    page.getByText('Dana Reyes set the due time to Jul 12, 2090, 4:30 PM'),
  ).toBeVisible();
  const expectedTime = await page.evaluate(() => Date.parse('2090-07-12T16:30'));
  expect(Date.parse((await luis.getTool(drill)).due_at!)).toBe(expectedTime);
});

test('a tool can be retired only once it is checked in', async ({ organisation, openPhone }) => {
  const { admin } = organisation;
  const luis = await organisation.addMember('Luis Ortega');
  const drill = await luis.checkOut(await admin.createTool());
  const { page } = await openPhone(admin, { path: `/tools/${drill.id}` });

  await selectMenuItem(page, 'Retire');
  await expect(page.getByText("while it's checked out to Luis Ortega")).toBeVisible();
  await page.getByRole('button', { name: 'OK', exact: true }).click();

  await luis.checkIn(drill);
  await expect(page.getByRole('button', { name: 'Check out' })).toBeVisible();
  await selectMenuItem(page, 'Retire');
  await page.getByRole('button', { name: 'Retire' }).click();

  await expect(page.getByText('Dana Reyes retired the tool')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Check out' })).toBeHidden();
  expect(await admin.getTool(drill)).toMatchObject({ status: 'retired' });
});
