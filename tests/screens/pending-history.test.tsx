import { screen } from '@testing-library/react-native';

import { storeQueuedAction } from '../support/queued-actions';
import { advanceTime, createTestApp, type TestApp } from '../support/render-app';

let app: TestApp;

beforeEach(async () => {
  app = createTestApp();
  const user = app.database.addUser();
  const tool = app.database.addTool();
  await storeQueuedAction(app, { kind: 'check_out', payload: { condition: 'good' }, user, tool });
  await app.setOnline(false);
  await app.renderApp(user, '/history');
});

it('shows a pending event, and says that the rest of the history is not loaded', () => {
  expect(screen.getByText('Pending sync')).toBeOnTheScreen();
  expect(screen.getByText(/to load the history/)).toBeOnTheScreen();
});

it("replaces the pending event with the server's after reconnecting", async () => {
  await app.setOnline(true);
  await advanceTime(100);

  expect(screen.getAllByText(/checked out/i)).toHaveLength(1);
  expect(screen.queryByText('Pending sync')).not.toBeOnTheScreen();
});
