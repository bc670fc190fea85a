import { expect, test } from './support/fixtures';

const JULY_UTC_OFFSETS = { 'America/Chicago': '-05:00', 'Pacific/Auckland': '+12:00' };

for (const [timezoneId, offset] of Object.entries(JULY_UTC_OFFSETS)) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('the filter 12-12 July finds exactly the events of that local day', async ({
      organisation: { admin },
      openPhone,
    }) => {
      const checkOutTimes = {
        'Day Before': '2026-07-11T23:59:59',
        Midnight: '2026-07-12T00:00:00',
        'Late Evening': '2026-07-12T23:30:00',
        'Day After': '2026-07-13T00:00:00',
      };
      for (const [name, time] of Object.entries(checkOutTimes)) {
        const tool = await admin.createTool({ name, asset_tag: name });
        await admin.checkOut(tool, { occurred_at: `${time}${offset}` });
      }
      const { page } = await openPhone(admin, { path: '/admin/activity' });

      await page.getByRole('button', { name: /^Date filter/ }).click();
      for (const label of ['First day', 'Last day']) {
        await page.getByRole('button', { name: label }).click();
        await page.getByLabel(label).fill('2026-07-12');
      }
      await page.getByRole('button', { name: 'Apply' }).click();

      await expect(page.getByRole('button', { name: /Dana Reyes checked out/ })).toHaveCount(2);
      await expect(page.getByRole('button', { name: /^Late Evening.*11:30\sPM/ })).toBeVisible();
      await expect(page.getByRole('button', { name: /^Midnight.*12:00\sAM/ })).toBeVisible();
    });
  });
}

test("a deactivated user's name stays in history", async ({ organisation, openPhone }) => {
  const { admin } = organisation;
  const drill = await admin.createTool();
  const luis = await organisation.addMember('Luis Ortega');
  await luis.checkIn(await luis.checkOut(drill));
  await admin.patch(`/users/${luis.user.id}`, { active: false });
  const { page } = await openPhone(admin, { path: '/admin/activity' });

  await page.getByRole('button', { name: /^Person filter/ }).click();
  await page.getByRole('button', { name: /^Luis Ortega.*Deactivated/ }).click();

  await expect(page.getByText('Dana Reyes added the tool')).toBeHidden();
  await expect(page.getByText('Luis Ortega checked out')).toBeVisible();
  await expect(page.getByText('Luis Ortega checked in')).toBeVisible();
});

test('scrolling loads older events', async ({ organisation: { admin }, openPhone }) => {
  for (let number = 1; number <= 60; number += 1) {
    await admin.createTool({ name: 'Clamp', asset_tag: `C-${number}` });
  }
  const { page } = await openPhone(admin, { path: '/admin/activity' });
  await page.getByText('Clamp · C-60').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Clamp · C-1', { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass();
});
