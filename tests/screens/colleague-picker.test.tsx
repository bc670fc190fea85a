import { screen } from '@testing-library/react-native';

import { createLoanScenario } from '../support/loan-scenario';
import { advanceTime, pressButton } from '../support/render-app';

it("lists an admin's colleagues after an offline restart, without having been opened", async () => {
  const app = createLoanScenario();
  const saw = app.database.addTool({ name: 'Saw' });
  await app.renderApp(app.admin);
  await advanceTime(2000);
  screen.unmount();
  app.fakeApi.switches.isOffline = true;

  // Without a user, the app restores the stored session and its caches.
  await app.renderApp(null, `/check-out?toolId=${saw.id}`);
  await pressButton(/change person/);

  expect(screen.getByRole('radio', { name: 'Dana Reyes (you)' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Sam Okafor' })).toBeOnTheScreen();
});
