import { act, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { addPhoto, deliverServerChanges } from '../support/field-steps';
import { createLoanScenario, type LoanScenario } from '../support/loan-scenario';
import { advanceTime, pressButton, pressControl } from '../support/render-app';

let app: LoanScenario;

beforeEach(() => {
  app = createLoanScenario();
});

function listReminderDates(): Date[] {
  return [...app.services.reminders.scheduled.values()].map(({ date }) => date);
}

describe('the reminders of a held tool', () => {
  beforeEach(async () => {
    await app.renderApp(app.holder, '/my-tools');
    expect(listReminderDates()).toHaveLength(2);
  });

  it('move with its due time', async () => {
    const dueTime = dayjs().add(10, 'day');

    app.updateDrill({ due_at: dueTime.toISOString() });
    await deliverServerChanges(app);

    expect(listReminderDates()).toEqual([dueTime.subtract(1, 'hour').toDate(), dueTime.toDate()]);
  });

  it('are cancelled by a return that has not synced yet', async () => {
    await app.setOnline(false);

    await pressButton('Check in: Impact Drill');
    await addPhoto();
    await pressControl('radio', 'Good');
    await pressButton('Save check-in');

    expect(listReminderDates()).toEqual([]);
  });

  it('are cancelled when a colleague takes it over', async () => {
    app.updateDrill({ holder_id: app.colleague.id });
    await deliverServerChanges(app);

    expect(listReminderDates()).toEqual([]);
  });

  it('are cancelled when reminders_enabled turns off', async () => {
    app.holder.reminders_enabled = false;
    await deliverServerChanges(app);

    expect(listReminderDates()).toEqual([]);
  });

  it('are cancelled on sign-out', async () => {
    await pressControl('tab', 'More');

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    expect(listReminderDates()).toEqual([]);
  });

  it('are cancelled when the server ends the session', async () => {
    app.database.emailsByToken.clear();
    await deliverServerChanges(app);

    expect(listReminderDates()).toEqual([]);
  });

  it('stay when the app closes', async () => {
    screen.unmount();
    await advanceTime(100);

    expect(listReminderDates()).toHaveLength(2);
  });
});

describe('without the notification permission', () => {
  beforeEach(() => {
    jest.spyOn(app.services.reminders, 'getPermission').mockResolvedValue('denied');
    jest.spyOn(app.services.reminders, 'requestPermission').mockResolvedValue('denied');
  });

  it.each([
    [1, 3],
    [0, null],
  ])('prompts %d times at a check-out with default_due_days %s', async (promptCount, dueDays) => {
    const saw = app.database.addTool({ default_due_days: dueDays });
    await app.renderApp(app.colleague, `/check-out?toolId=${saw.id}`);

    await pressControl('radio', 'Good');
    await pressButton('Confirm check-out');

    expect(app.services.reminders.requestPermission).toHaveBeenCalledTimes(promptCount);
  });

  it('does not prompt again after a restart', async () => {
    await app.renderApp(app.holder);
    screen.unmount();

    await app.renderApp(app.holder);

    expect(app.services.reminders.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('schedules once the user returns from granting it in Settings', async () => {
    await app.renderApp(app.holder);
    expect(listReminderDates()).toEqual([]);

    jest.spyOn(app.services.reminders, 'getPermission').mockResolvedValue('granted');
    await act(async () => app.services.foreground.emit(true));

    expect(listReminderDates()).toHaveLength(2);
  });
});

it('opens the tool whose reminder launched the app', async () => {
  jest.spyOn(app.services.reminders, 'subscribeToTaps').mockImplementationOnce((listener) => {
    listener(app.drill.id);
    return () => undefined;
  });

  await app.renderApp(app.holder);

  expect(app.getPathname()).toBe(`/tools/${app.drill.id}`);
});
