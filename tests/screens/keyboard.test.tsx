import { screen } from '@testing-library/react-native';
import { Keyboard, Platform, TextInput } from 'react-native';

import { advanceTime, createTestApp, pressButton, type TestApp } from '../support/render-app';

let app: TestApp;

beforeEach(() => {
  app = createTestApp();
});

it('closes when a picker covers a form', async () => {
  const drill = app.database.addTool();
  await app.renderApp(app.database.addUser({ role: 'admin' }), `/check-out?toolId=${drill.id}`);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('For you, change person');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('opens for Type a tag: by autoFocus on iOS, and after the transition on Android', async () => {
  await app.renderApp(app.database.addUser(), '/scan');

  await pressButton('Type a tag');
  await advanceTime(300);

  expect(screen.getByLabelText('Asset tag')).toHaveProp('autoFocus', Platform.OS === 'ios');
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
