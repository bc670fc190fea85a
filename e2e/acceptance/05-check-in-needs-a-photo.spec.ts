import type { EventPage } from '@/api/generated';

import { addPhoto, chooseCondition, scanTool } from '../support/field-steps';
import { expect, test } from '../support/fixtures';

test('acceptance check 5: Check-in needs a photo', async ({ organisation, openPhone }) => {
  const drill = await organisation.admin.createTool();
  const luis = await organisation.addMember('Luis Ortega');
  await luis.checkOut(drill);
  const phone = await openPhone(luis, { path: '/scan' });
  const { page } = phone;

  await scanTool(phone, drill);
  await chooseCondition(page, 'Good');
  await page.getByRole('button', { name: 'Save check-in' }).click();

  await expect(page.getByText('Add a return photo')).toBeVisible();
  expect(await luis.getTool(drill)).toMatchObject({ status: 'checked_out' });

  await addPhoto(page);
  await page.getByRole('button', { name: 'Save check-in' }).click();

  await expect(page).toHaveURL(/\/scan$/);
  await expect.poll(() => luis.getTool(drill)).toMatchObject({ status: 'available' });
  const { items } = await luis.get<EventPage>(`/tools/${drill.id}/events`);
  expect(items[0]).toMatchObject({ type: 'check_in', photo_keys: [expect.any(String)] });
});
