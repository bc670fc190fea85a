import { screen } from '@testing-library/react-native';

import type { CurrentUser, Tool } from '@/api/generated';

import {
  advanceTime,
  createTestApp,
  fillField,
  pressButton,
  pressControl,
  type TestApp,
} from '../support/render-app';

let app: TestApp;
let admin: CurrentUser;
let drill: Tool;
let saw: Tool;

beforeEach(() => {
  app = createTestApp();
  admin = app.database.addUser({ role: 'admin' });
  drill = app.database.addTool({ name: 'Impact Drill', qr_value: null });
  saw = app.database.addTool({ name: 'Circular Saw', qr_value: 'Q1' });
  app.fakeApi.overrideRoute('POST /labels/bind', () => {
    app.database.saveTool({ ...drill, qr_value: 'PB-1' });
    return { status: 200, body: { bound_count: 1 } };
  });
});

function getPdfRequest() {
  return JSON.parse(app.services.documents.downloadFile.mock.lastCall?.[0].body ?? 'null');
}

it('binds and prints the unlabelled tools', async () => {
  await app.renderApp(admin, '/admin/labels');

  await pressButton('All unlabelled tools');
  await pressButton('Print');

  expect(app.fakeApi.listRequests('POST /labels/bind')).toMatchObject([
    { body: { tool_ids: [drill.id] } },
  ]);
  expect(getPdfRequest().tool_ids).toEqual([drill.id]);
  expect(app.services.documents.printPdf).toHaveBeenCalledTimes(1);
});

it('starts at the tapped label of a partly used sheet', async () => {
  await app.renderApp(admin, `/admin/labels?toolId=${saw.id}`);
  await pressControl('radio', 'Letter');
  await pressControl('radio', 'Row 2, column 3');

  await pressButton('Print');

  expect(getPdfRequest()).toMatchObject({ sheet: 'avery_5160', start_index: 5 });
});

it('keeps the chosen tools across searches', async () => {
  await app.renderApp(admin, '/admin/labels');

  await pressButton('Choose tools');
  await pressControl('checkbox', 'Circular Saw');
  await fillField('Search by name or tag', 'drill');
  await pressButton('Select all');
  await pressButton('Continue');
  await pressButton('Print');

  expect(getPdfRequest().tool_ids).toEqual([saw.id, drill.id]);
});

it('shares the label of the tool in toolId', async () => {
  await app.renderApp(admin, `/admin/labels?toolId=${saw.id}`);

  await pressButton('Share PDF');

  expect(getPdfRequest().tool_ids).toEqual([saw.id]);
  expect(app.services.documents.shareFile).toHaveBeenCalledTimes(1);
});

it('starts on the kind of sheet that was selected last', async () => {
  await app.renderApp(admin, '/admin/labels');
  await pressButton('All unlabelled tools');
  await pressControl('radio', 'Roll');
  await pressButton('Back');

  await pressButton('All unlabelled tools');

  expect(screen.getByRole('radio', { name: 'Roll' })).toBeChecked();
});

it('says so when toolId is unknown', async () => {
  await app.renderApp(admin, '/admin/labels?toolId=unknown');

  expect(await screen.findByText("Can't find this tool")).toBeOnTheScreen();
});

it('prints blank labels without binding any', async () => {
  await app.renderApp(admin, '/admin/labels');

  await pressButton('Blank labels');
  await fillField('Number of labels', '60');
  await pressButton('Continue');
  await pressButton('Print');

  expect(getPdfRequest()).toMatchObject({ blank_count: 60 });
  expect(app.fakeApi.listRequests('POST /labels/bind')).toEqual([]);
});

it('refuses more blank labels than a file holds', async () => {
  await app.renderApp(admin, '/admin/labels');

  await pressButton('Blank labels');
  await fillField('Number of labels', '1001');
  await pressButton('Continue');

  expect(screen.getByText('Enter a number from 1 to 1,000')).toBeOnTheScreen();
});

it('prints the same tools after a failed download, although they are now bound', async () => {
  app.services.documents.downloadFile.mockRejectedValueOnce(
    new TypeError('Network request failed'),
  );
  await app.renderApp(admin, '/admin/labels');
  await pressButton('All unlabelled tools');
  await pressButton('Print');
  await advanceTime(2000);

  await pressButton('Print');

  expect(await screen.findByText('1 label ready')).toBeOnTheScreen();
  expect(getPdfRequest().tool_ids).toEqual([drill.id]);
});

it('offers the next batch above 1,000 labels', async () => {
  for (let index = 0; index < 1000; index += 1)
    app.database.addTool({ name: 'Clamp', qr_value: null });
  await app.renderApp(admin, '/admin/labels');
  await pressButton('All unlabelled tools');
  await pressControl('radio', 'Roll');
  await pressButton('Print');

  await pressButton('Next batch');
  await pressButton('Print');

  expect(getPdfRequest().tool_ids).toEqual([drill.id]);
});
