import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { CurrentUser, Tool } from '@/api/generated';

import { checkOutOnServer, failStorageWrites, pressRepeatedly } from '../support/field-steps';
import { createTestApp, pressButton, pressControl, type TestApp } from '../support/render-app';

let app: TestApp;
let employee: CurrentUser;
let drill: Tool;
let level: Tool;

beforeEach(() => {
  app = createTestApp();
  employee = app.database.addUser();
  drill = checkOutOnServer(app, app.database.addTool({ name: 'Impact Drill' }), employee);
  level = checkOutOnServer(app, app.database.addTool({ name: 'Laser Level' }), employee);
});

async function returnAsGood() {
  await pressButton('Take photo');
  await pressButton('Save check-in');
}

it('checks in every held tool with a photo of its own', async () => {
  const savePhoto = jest.spyOn(app.services.photoStore, 'savePhoto');
  await app.renderApp(employee, '/return-all');

  await returnAsGood();
  await returnAsGood();

  expect(screen.getByText('2 of 2 checked in')).toBeOnTheScreen();
  expect(app.database.listHeldTools(employee.id)).toEqual([]);
  expect(new Set(savePhoto.mock.calls.map(([, uri]) => uri)).size).toBe(2);
});

it('returns only the tools in toolIds', async () => {
  await app.renderApp(employee, `/return-all?toolIds=${level.id}`);

  await returnAsGood();

  expect(app.database.listHeldTools(employee.id)).toMatchObject([{ id: drill.id }]);
});

it("does not carry a faulty tool's report over to the next tool", async () => {
  await app.renderApp(employee, '/return-all');
  await pressButton('Take photo');
  await pressControl('radio', 'Not working');
  await pressButton('Next: report problem');
  await pressButton('Damaged cord');
  await pressButton('Save check-in');

  await returnAsGood();

  expect(app.database.tickets).toMatchObject([{ tool_id: drill.id, severity: 'high' }]);
  expect(app.database.getTool(level.id).status).toBe('available');
});

it('leads from the problem step back to the photo on a swipe back', async () => {
  await app.renderApp(employee, '/return-all');
  await pressButton('Take photo');
  await pressControl('radio', 'Not working');
  await pressButton('Next: report problem');

  await act(async () => router.back());

  expect(screen.getByRole('button', { name: 'Retake' })).toBeOnTheScreen();
});

it('disables the shutter while the camera is released', async () => {
  await app.renderApp(employee, '/return-all');

  await act(async () => app.services.foreground.emit(false));

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});

it('advances by one tool for five taps on Save', async () => {
  await app.renderApp(employee, '/return-all');
  await pressButton('Take photo');

  await pressRepeatedly('Save check-in', 5);

  expect(screen.getByText('Tool 2 of 2')).toBeOnTheScreen();
});

it('lists a skipped tool in the result and leaves it checked out', async () => {
  await app.renderApp(employee, '/return-all');

  await pressButton('Skip');
  await returnAsGood();

  expect(screen.getByText('1 of 2 checked in')).toBeOnTheScreen();
  expect(screen.getByText(/Skipped/)).toBeOnTheScreen();
  expect(app.database.listHeldTools(employee.id)).toMatchObject([{ id: drill.id }]);
});

it('stays on a tool whose check-in cannot be stored', async () => {
  await app.renderApp(employee, '/return-all');
  failStorageWrites(app);

  await returnAsGood();

  expect(screen.getByText('Tool 1 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't save this on your phone/);
});

it('marks the results as pending while offline', async () => {
  await app.renderApp(employee, '/return-all');
  await app.setOnline(false);

  await returnAsGood();
  await returnAsGood();

  expect(screen.getAllByText(/Pending sync/)).toHaveLength(2);
});

it('says so when the user holds no tool', async () => {
  await app.renderApp(app.database.addUser(), '/return-all');

  expect(screen.getByText('Nothing to return')).toBeOnTheScreen();
});
