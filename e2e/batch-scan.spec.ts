import type { Tool, ToolPage } from '@/api/generated';

import { chooseCondition, scanBatch, takePhoto } from './support/field-steps';
import { expect, test } from './support/fixtures';
import type { Member } from './support/member';

function createTools(admin: Member, toolCount: number): Promise<Tool[]> {
  return Promise.all(
    Array.from({ length: toolCount }, (_, index) =>
      admin.createTool({ name: `Drill ${index + 1}`, asset_tag: `D-${index + 1}` }),
    ),
  );
}

async function countHeldTools(member: Member): Promise<number> {
  const { items } = await member.get<ToolPage>('/tools');
  return items.filter((tool) => tool.holder_id === member.user.id).length;
}

test('one tap checks out ten scanned tools', async ({ organisation, openPhone }) => {
  const tools = await createTools(organisation.admin, 10);
  const luis = await organisation.addMember('Luis Ortega');
  const phone = await openPhone(luis, { path: '/scan' });
  await phone.page.getByRole('radio', { name: 'Several' }).click();
  await scanBatch(phone, tools);

  await phone.page.getByRole('button', { name: 'Check out 10 tools as Good' }).click();

  await expect(phone.page.getByText('10 tools checked out')).toBeVisible();
  await expect.poll(() => countHeldTools(luis)).toBe(10);
});

test('ten tools checked out offline sync on reconnecting', async ({ organisation, openPhone }) => {
  const tools = await createTools(organisation.admin, 10);
  const luis = await organisation.addMember('Luis Ortega');
  const phone = await openPhone(luis);
  const { page } = phone;
  await expect(page.getByRole('radio', { name: 'All 10' })).toBeVisible();
  await phone.goOffline();
  await phone.openTab('Scan');
  await page.getByRole('radio', { name: 'Several' }).click();
  await scanBatch(phone, tools);

  await page.getByRole('button', { name: 'Check out 10 tools as Good' }).click();

  await expect(page.getByRole('status')).toContainText('10 tools checked outSaved · Pending sync');
  expect(await countHeldTools(luis)).toBe(0);
  await phone.goOnline();
  await expect.poll(() => countHeldTools(luis)).toBe(10);
});

test('a batch of three with one held gives two check-outs and one explanation', async ({
  organisation,
  openPhone,
}) => {
  const tools = await createTools(organisation.admin, 3);
  await organisation.admin.checkOut(tools[1]!);
  const luis = await organisation.addMember('Luis Ortega');
  const phone = await openPhone(luis, { path: '/scan' });
  const { page } = phone;
  await page.getByRole('radio', { name: 'Several' }).click();
  await scanBatch(phone, tools);

  await page.getByRole('button', { name: 'Check out 2 tools as Good' }).click();

  await expect(page.getByRole('heading', { name: '2 of 3 checked out' })).toBeVisible();
  await expect(page.getByText('Already checked out by Dana Reyes')).toHaveCount(1);
  await expect.poll(() => countHeldTools(luis)).toBe(2);
});

test('Return all checks in a good and a faulty tool from a scanned batch', async ({
  organisation,
  openPhone,
}) => {
  const tools = await createTools(organisation.admin, 2);
  const luis = await organisation.addMember('Luis Ortega');
  await Promise.all(tools.map((tool) => luis.checkOut(tool)));
  const phone = await openPhone(luis, { path: '/scan' });
  const { page } = phone;
  await page.getByRole('radio', { name: 'Several' }).click();
  await scanBatch(phone, tools);
  phone.hideLabel();

  await page.getByRole('button', { name: 'Return 2 tools' }).click();
  await expect(page.getByText('Tool 1 of 2')).toBeVisible();
  await takePhoto(page);
  await page.getByRole('button', { name: 'Save check-in' }).click();
  await expect(page.getByText('Tool 2 of 2')).toBeVisible();
  await takePhoto(page);
  await chooseCondition(page, 'Not working');
  await page.getByRole('button', { name: 'Next: report problem' }).click();
  await page.getByRole('button', { name: 'Damaged cord' }).click();
  await page.getByRole('button', { name: 'Save check-in' }).click();

  await expect(page.getByText('2 of 2 checked in')).toBeVisible();
  await expect
    .poll(() => Promise.all(tools.map((tool) => luis.getTool(tool))))
    .toMatchObject([
      { status: 'available' },
      { status: 'needs_repair', holder_id: null, open_tickets: [{ title: 'Damaged cord' }] },
    ]);
});
