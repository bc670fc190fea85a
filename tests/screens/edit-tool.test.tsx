import { screen } from '@testing-library/react-native';

import type { CurrentUser, Tool } from '@/api/generated';

import { addPhoto, deliverServerChanges } from '../support/field-steps';
import { createTestApp, fillField, pressButton, type TestApp } from '../support/render-app';

let app: TestApp;
let admin: CurrentUser;
let drill: Tool;

beforeEach(() => {
  app = createTestApp();
  admin = app.database.addUser({ role: 'admin' });
  drill = app.database.addTool({
    name: 'Impact Drill',
    qr_value: 'LABEL-1 ',
    location: 'Van 2',
    photo_key: 'drill.jpg',
    default_due_days: 3,
  });
});

function openForm() {
  return app.renderApp(admin, `/admin/tools/${drill.id}`);
}

function listSentBodies() {
  return app.fakeApi.listRequests('PATCH /tools/{tool_id}').map(({ body }) => body);
}

async function editAsAnotherAdmin(fields: Partial<Tool>) {
  app.database.saveTool({ ...drill, ...fields });
  await deliverServerChanges(app);
}

it('sends only the changed fields', async () => {
  await openForm();
  await fillField('Name', 'Hammer Drill');
  await fillField('Location', '');

  await pressButton('Save changes');

  expect(listSentBodies()).toEqual([
    { client_id: expect.any(String), name: 'Hammer Drill', location: null },
  ]);
});

it('closes without a request when nothing has changed', async () => {
  await openForm();

  await pressButton('Save changes');

  expect(listSentBodies()).toEqual([]);
  expect(screen.queryByLabelText('Asset tag')).toBeNull();
});

it("keeps both the draft and another admin's change to another field", async () => {
  await openForm();
  await fillField('Name', 'Hammer Drill');
  await editAsAnotherAdmin({ location: 'Yard' });

  await pressButton('Save changes');

  expect(app.database.getTool(drill.id)).toMatchObject({ name: 'Hammer Drill', location: 'Yard' });
});

it("still guards the draft after another admin's change", async () => {
  await openForm();
  await fillField('Name', 'Hammer Drill');
  await editAsAnotherAdmin({ location: 'Yard' });

  await pressButton('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('removes the photo', async () => {
  await openForm();
  await pressButton('Remove photo 1');

  await pressButton('Save changes');

  expect(app.database.getTool(drill.id).photo_key).toBeNull();
});

it('replaces the photo', async () => {
  await openForm();
  await pressButton('Remove photo 1');
  await addPhoto();

  await pressButton('Save changes');

  expect([...app.database.photoKeys]).toEqual([app.database.getTool(drill.id).photo_key]);
});

it('keeps the draft when the phone is offline', async () => {
  await openForm();
  await fillField('Name', 'Hammer Drill');
  await app.setOnline(false);

  await pressButton('Save changes');

  expect(screen.getByRole('alert')).toHaveTextContent(/Can't reach the server/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hammer Drill');
});

it('retires the tool after confirmation', async () => {
  await openForm();

  await pressButton('Retire this tool');
  await pressButton('Retire');

  expect(app.database.getTool(drill.id).status).toBe('retired');
  expect(screen.queryByLabelText('Asset tag')).toBeNull();
});

it('says that an unknown tool cannot be found', async () => {
  await app.renderApp(admin, `/admin/tools/${app.database.createId()}`);

  expect(screen.getByText("Can't find this tool")).toBeOnTheScreen();
});
