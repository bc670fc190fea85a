import type { CurrentUser, Tool } from '@/api/generated';

import { createBaseScenario } from './base-scenario';
import { checkOutOnServer } from './field-steps';
import { pressButton } from './render-app';

export type LoanScenario = ReturnType<typeof createLoanScenario>;

export const NO_OFFER = { offer_id: null, offer_recipient_id: null, offer_recipient_name: null };

export function buildOffer({ id, display_name }: CurrentUser) {
  return { offer_id: 'offer-1', offer_recipient_id: id, offer_recipient_name: display_name };
}

/** A test app whose server has Impact Drill checked out to Luis Ortega, due in three days. */
export function createLoanScenario() {
  const { app, admin, employee: holder, drill: availableDrill } = createBaseScenario();
  const { database, fakeApi } = app;
  const colleague = database.addUser({ display_name: 'Sam Okafor' });
  const drill = checkOutOnServer(app, availableDrill, holder);

  function updateDrill(fields: Partial<Tool>): Tool {
    return database.saveTool({ ...database.getTool(drill.id), ...fields });
  }

  /** Makes a route that the fake API lacks apply `fields` to the drill and return it. */
  function stubDrillRoute(route: string, fields: Partial<Tool>): void {
    fakeApi.overrideRoute(route, () => ({ status: 200, body: updateDrill(fields) }));
  }

  return { ...app, admin, holder, colleague, drill, updateDrill, stubDrillRoute };
}

/** On Tool detail. */
export async function selectMenuItem(name: string): Promise<void> {
  await pressButton('More actions');
  await pressButton(name);
}
