import { screen } from '@testing-library/react-native';

import type { CurrentUser, Tool } from '@/api/generated';

import { createBaseScenario } from '../support/base-scenario';
import {
  addPhoto,
  checkOutOnServer,
  deliverServerChanges,
  failStorageWrites,
  pressRepeatedly,
} from '../support/field-steps';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  type TestApp,
} from '../support/render-app';

let app: TestApp;
let admin: CurrentUser;
let employee: CurrentUser;
let drill: Tool;

beforeEach(() => {
  ({ app, admin, employee, drill } = createBaseScenario());
  checkOutOnServer(app, drill, employee);
});

function openSheet(user = employee) {
  return app.renderApp(user, `/check-in?toolId=${drill.id}`);
}

function listCheckIns() {
  return app.database.events.filter(({ type }) => type === 'check_in');
}

async function openProblemStep(condition: string) {
  await openSheet();
  await addPhoto();
  await pressControl('radio', condition);
  await pressButton('Next: report problem');
}

it('requires a return photo', async () => {
  await openSheet();
  await pressControl('radio', 'Good');

  await pressButton('Save check-in');

  expect(screen.getByText('Add a return photo')).toBeOnTheScreen();
  expect(listCheckIns()).toEqual([]);
});

it('takes at most three photos', async () => {
  await openSheet();

  for (let photoCount = 0; photoCount < 3; photoCount += 1) await addPhoto();

  expect(screen.getByText('Return photo · 3 of 3')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
});

it('does not send a removed photo', async () => {
  await openSheet();
  await addPhoto();
  await addPhoto();

  await pressButton('Remove photo 1');
  await pressControl('radio', 'Good');
  await pressButton('Save check-in');

  expect(listCheckIns()).toMatchObject([{ condition: 'good', photo_keys: [expect.any(String)] }]);
});

describe('with a photo and Good', () => {
  beforeEach(async () => {
    await openSheet();
    await addPhoto();
    await pressControl('radio', 'Good');
  });

  it('sends one request for five taps on Save', async () => {
    await pressRepeatedly('Save check-in', 5);

    expect(app.fakeApi.listRequests('POST /tools/{tool_id}/check-in')).toHaveLength(1);
  });

  it('keeps the draft when the action cannot be stored', async () => {
    failStorageWrites(app);

    await pressButton('Save check-in');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't save this on your phone/);
    expect(screen.getByText('Return photo · 1 of 3')).toBeOnTheScreen();
  });

  it('does not mistake its own pending check-in for a refusal', async () => {
    app.fakeApi.switches.isSlow = true;

    await pressButton('Save check-in');
    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Save check-in', busy: true })).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('asks before discarding the photo', async () => {
    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('a faulty return', () => {
  it('sends the check-in and its ticket in one request', async () => {
    await openProblemStep('Usable with issue');

    await pressButton('Damaged cord');
    await pressButton('Save check-in');

    expect(app.fakeApi.listRequests('POST /tools/{tool_id}/check-in')).toMatchObject([
      { body: { condition: 'issue', ticket: { title: 'Damaged cord', severity: 'medium' } } },
    ]);
  });

  it('keeps both steps when the user goes back and forth', async () => {
    await openProblemStep('Not working');
    await fillField('Title', 'Trigger is stuck');

    await pressButton('Back');
    expect(screen.getByText('Return photo · 1 of 3')).toBeOnTheScreen();
    await pressButton('Next: report problem');

    expect(screen.getByDisplayValue('Trigger is stuck')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'High' })).toBeChecked();
  });

  it('asks before discarding a report whose return photo was removed', async () => {
    await openProblemStep('Not working');
    await fillField('Title', 'Trigger is stuck');
    await pressButton('Back');
    await pressButton('Remove photo 1');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('opens no ticket if the user goes back and chooses Good', async () => {
    await openProblemStep('Not working');
    await pressButton('Damaged cord');

    await pressButton('Back');
    await pressControl('radio', 'Good');
    await pressButton('Save check-in');

    expect(app.database.getTool(drill.id).status).toBe('available');
    expect(app.database.tickets).toEqual([]);
  });

  it('can still be reported after an admin has ended the loan', async () => {
    await openProblemStep('Not working');
    await pressButton('Damaged cord');
    const payload = { condition: null, force: true, is_back: true, note: 'On the shelf' };
    app.fakeApi.applyAction({ kind: 'check_in', toolId: drill.id, user: admin, payload });
    await deliverServerChanges(app);

    await pressButton('Send as problem report');

    expect(app.database.tickets).toMatchObject([
      { title: 'Damaged cord', severity: 'high', photo_keys: [expect.any(String)] },
    ]);
  });
});

it("refuses an employee's check-in of someone else's tool", async () => {
  await openSheet(app.database.addUser());

  expect(screen.getByRole('alert')).toHaveTextContent(/checked out to Luis Ortega/);
  expect(screen.queryByRole('button', { name: 'Save check-in' })).toBeNull();
});

describe("an admin's forced check-in", () => {
  beforeEach(() => openSheet(admin));

  it('requires a photo or a note', async () => {
    await pressButton('Save check-in');

    expect(screen.getByText('Add a return photo or a note')).toBeOnTheScreen();
  });

  it('stops asking for a note once there is a photo', async () => {
    await pressButton('Save check-in');

    await addPhoto();

    expect(screen.queryByText('Add a return photo or a note')).toBeNull();
  });

  it('records no condition and marks the tool missing when there is only a note', async () => {
    await fillField('Note', 'Luis has left');
    await pressButton('Save check-in');

    expect(listCheckIns()).toMatchObject([
      { forced: true, condition: null, note: 'Luis has left' },
    ]);
    expect(app.database.getTool(drill.id).missing_since).not.toBeNull();
  });

  it('does not mark the tool missing when the admin says that it is back', async () => {
    await fillField('Note', 'Found on the shelf');
    await pressControl('radio', "It's back");
    await pressButton('Save check-in');

    expect(app.database.getTool(drill.id)).toMatchObject({ holder_id: null, missing_since: null });
  });

  it('records the condition when there is a photo', async () => {
    await addPhoto();
    await pressControl('radio', 'Good');
    await pressButton('Save check-in');

    expect(listCheckIns()).toMatchObject([{ forced: true, condition: 'good' }]);
  });
});
