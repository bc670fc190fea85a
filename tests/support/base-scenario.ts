import { createTestApp } from './render-app';

/** A test app whose server has an admin, an employee and an available Impact Drill. */
export function createBaseScenario() {
  const app = createTestApp();
  return {
    app,
    admin: app.database.addUser({ display_name: 'Dana Reyes', role: 'admin' }),
    employee: app.database.addUser({ display_name: 'Luis Ortega' }),
    drill: app.database.addTool({
      name: 'Impact Drill',
      asset_tag: 'D-01',
      qr_value: 'drill',
      default_due_days: 3,
    }),
  };
}
