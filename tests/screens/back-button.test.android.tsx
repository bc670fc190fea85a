import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter } from 'react-native';

import type { CurrentUser, Tool } from '@/api/generated';

import { addPhoto, checkOutOnServer } from '../support/field-steps';
import { createTestApp, pressButton, pressControl, type TestApp } from '../support/render-app';

let app: TestApp;
let employee: CurrentUser;
let drill: Tool;

beforeEach(() => {
  app = createTestApp();
  employee = app.database.addUser();
  drill = checkOutOnServer(app, app.database.addTool({ name: 'Impact Drill' }), employee);
});

function pressSystemBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

async function openProblemStep() {
  await app.renderApp(employee, `/check-in?toolId=${drill.id}`);
  await addPhoto();
  await pressControl('radio', 'Not working');
  await pressButton('Next: report problem');
}

it('leads from the problem step back to the check-in, with its photo', async () => {
  await openProblemStep();

  await pressSystemBack();

  expect(screen.getByRole('heading', { name: 'Check in Impact Drill' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
});

it('asks before it discards the first step of a check-in', async () => {
  await app.renderApp(employee, `/check-in?toolId=${drill.id}`);
  await addPhoto();

  await pressSystemBack();

  expect(await screen.findByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
});

it('closes the top route without changing the step of a covered one', async () => {
  await openProblemStep();
  await act(async () => router.navigate('/history'));

  await pressSystemBack();

  expect(await screen.findByRole('heading', { name: 'Report problem' })).toBeOnTheScreen();
});
