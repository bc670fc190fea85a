import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import type { Api } from '@/api/api';

import { BACKENDS, seedOrganisation, signIn, uploadPhoto } from './support/contract-backends';
import { createEmail } from './support/server';

const HOUR_MS = 3_600_000;

function createWrite() {
  return { client_id: randomUUID() };
}

function checkOut(api: Api, toolId: string) {
  return api.checkOutTool(toolId, { ...createWrite(), condition: 'good' });
}

async function buildCheckIn(api: Api) {
  return { ...createWrite(), condition: 'good' as const, photo_keys: [await uploadPhoto(api)] };
}

// The app's own client makes the same calls to the fake API and to the real server.
for (const [name, createBackend] of Object.entries(BACKENDS)) {
  test.describe(name, () => {
    test('refuses a wrong sign-in code', async () => {
      const backend = { ...createBackend(), readCode: async () => '000000' };

      await expect(signIn(backend, createEmail())).rejects.toMatchObject({
        status: 400,
        code: 'invalid_code',
      });
    });

    test('admits an invited user, with a suggested name', async () => {
      const backend = createBackend();
      const { admin } = await seedOrganisation(backend);
      const email = createEmail('ana');
      await admin.createInvite({ ...createWrite(), email: email.toUpperCase(), role: 'employee' });

      const { user } = await signIn(backend, email);

      expect(user).toMatchObject({
        role: 'employee',
        display_name: 'Ana',
        needs_display_name: true,
      });
    });

    test('refuses a token after logout', async () => {
      const { admin } = await seedOrganisation(createBackend());

      await admin.logOut();

      await expect(admin.listTools({})).rejects.toMatchObject({
        status: 401,
        code: 'unauthenticated',
      });
    });

    test("refuses an employee an admin's route", async () => {
      const { employee } = await seedOrganisation(createBackend());

      await expect(employee.listUsers({})).rejects.toMatchObject({
        status: 403,
        code: 'forbidden',
      });
    });

    test('names the holder to the second check-out', async () => {
      const { admin, employee, drill } = await seedOrganisation(createBackend());
      await checkOut(employee, drill.id);

      await expect(checkOut(admin, drill.id)).rejects.toMatchObject({
        status: 409,
        body: { holder_name: 'Luis', message: 'Already checked out by Luis' },
      });
    });

    test('answers a repeated client_id with the first response', async () => {
      const { employee, drill } = await seedOrganisation(createBackend());
      const request = { ...createWrite(), condition: 'good' as const };
      const firstResponse = await employee.checkOutTool(drill.id, request);
      await employee.checkInTool(drill.id, await buildCheckIn(employee));

      expect(await employee.checkOutTool(drill.id, request)).toEqual(firstResponse);
      expect(await employee.getTool(drill.id)).toMatchObject({ status: 'available' });
    });

    test('refuses a repeated client_id with another body', async () => {
      const { admin, drill } = await seedOrganisation(createBackend());
      const write = createWrite();
      await admin.updateTool(drill.id, { ...write, name: 'Drill' });

      const update = admin.updateTool(drill.id, { ...write, name: 'Driver' });

      await expect(update).rejects.toMatchObject({ status: 409, code: 'client_id_reused' });
    });

    test("accepts a refused check-in's client_id for a problem report", async () => {
      const { employee, drill } = await seedOrganisation(createBackend());
      const checkIn = await buildCheckIn(employee);
      await expect(employee.checkInTool(drill.id, checkIn)).rejects.toMatchObject({
        code: 'not_holder',
      });
      const { client_id } = checkIn;

      const ticket = await employee.createTicket({
        client_id,
        tool_id: drill.id,
        title: 'Smokes',
        severity: 'high',
      });

      expect(ticket).toMatchObject({ client_id, tool: { status: 'needs_repair' } });
    });

    test('returns only the changed tools after a cursor', async () => {
      const { admin, employee, drill } = await seedOrganisation(createBackend());
      await admin.createTool({ ...createWrite(), name: 'Saw', asset_tag: 'S-01' });
      const firstPage = await employee.listTools({});
      const heldDrill = await checkOut(admin, drill.id);

      const nextPage = await employee.listTools({ cursor: firstPage.next_cursor });

      expect(nextPage.items).toEqual([heldDrill]);
      expect(nextPage.revision).toBeGreaterThan(firstPage.revision);
    });

    test('refuses a check-in that names an earlier loan', async () => {
      const { employee, drill } = await seedOrganisation(createBackend());
      await checkOut(employee, drill.id);
      const checkIn = { ...(await buildCheckIn(employee)), checkout_id: randomUUID() };

      await expect(employee.checkInTool(drill.id, checkIn)).rejects.toMatchObject({
        code: 'stale_action',
      });
    });

    test("refuses a check-out from before another user's loan", async () => {
      const { admin, employee, drill } = await seedOrganisation(createBackend());
      await checkOut(admin, drill.id);
      await admin.checkInTool(drill.id, await buildCheckIn(admin));
      const occurred_at = new Date(Date.now() - HOUR_MS).toISOString();

      const request = employee.checkOutTool(drill.id, {
        ...createWrite(),
        condition: 'good',
        occurred_at,
      });

      await expect(request).rejects.toMatchObject({ code: 'stale_action' });
    });

    test('takes a faulty return through repair and back into service', async () => {
      const { admin, employee, drill } = await seedOrganisation(createBackend());
      await checkOut(employee, drill.id);
      const checkIn = await buildCheckIn(employee);
      const ticket = { title: 'Smokes', severity: 'low' as const };
      await employee.checkInTool(drill.id, { ...checkIn, condition: 'not_working', ticket });
      const ticketId = (await admin.listTickets({ status: 'open' })).items[0]!.id;
      await admin.updateTicket(ticketId, { ...createWrite(), status: 'in_progress' });

      const resolved = await admin.updateTicket(ticketId, {
        ...createWrite(),
        status: 'resolved',
        confirm_good: true,
      });

      expect(resolved).toMatchObject({
        client_id: checkIn.client_id,
        tool: { status: 'available' },
      });
      const { items } = await employee.listToolEvents(drill.id, {});
      expect(items.map((event) => event.type).join(' ')).toBe(
        'condition ticket_status ticket_status ticket_opened check_in check_out tool_created',
      );
    });

    test('refuses to deactivate a holder', async () => {
      const { admin, employee, drill } = await seedOrganisation(createBackend());
      const { holder_id } = await checkOut(employee, drill.id);

      const update = admin.updateUser(holder_id!, { ...createWrite(), active: false });

      await expect(update).rejects.toMatchObject({ body: { message: 'User holds 1 tool' } });
    });

    test('announces a write to a subscriber', async () => {
      const backend = createBackend();
      const { admin, drill, employeeToken } = await seedOrganisation(backend);
      let changeCount = 0;
      const unsubscribe = backend.connection.subscribeToChanges({
        baseUrl: backend.connection.baseUrl,
        token: employeeToken,
        onChange: () => (changeCount += 1),
      });

      // The real socket also reports its connection, and misses any write before that.
      await expect(async () => {
        await admin.updateTool(drill.id, { ...createWrite(), location: randomUUID() });
        expect(changeCount).toBeGreaterThan(1);
      }).toPass();
      unsubscribe();
    });
  });
}
