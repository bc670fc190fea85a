import { screen } from '@testing-library/react-native';

import type { CurrentUser } from '@/api/generated';

import { Refusal } from '../../dev/fake-api/refusal';
import { createTestApp, fillField, pressButton, type TestApp } from '../support/render-app';

let app: TestApp;
let admin: CurrentUser;

beforeEach(() => {
  app = createTestApp();
  admin = app.database.addUser({ role: 'admin' });
});

async function openFilledForm(path = '/admin/tools/new') {
  await app.renderApp(admin, path);
  await fillField('Name', 'Jigsaw');
  await fillField('Asset tag', 'S-01');
}

function listJigsaws() {
  return [...app.database.tools.values()].filter((tool) => tool.name === 'Jigsaw');
}

it('adds a tool with only a name and a tag, and closes the form', async () => {
  await openFilledForm();

  await pressButton('Save');

  expect(listJigsaws()).toMatchObject([{ asset_tag: 'S-01', qr_value: null, category: null }]);
  expect(screen.queryByLabelText('Asset tag')).toBeNull();
});

it('requires a name and a tag', async () => {
  await app.renderApp(admin, '/admin/tools/new');

  await pressButton('Save');

  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  expect(screen.getByText('Enter an asset tag')).toBeOnTheScreen();
});

it.each(['0', '366', '1.5'])('refuses a due period of %s days', async (text) => {
  await openFilledForm();
  await fillField('Default due period (days)', text);

  await pressButton('Save');

  expect(screen.getByText('Enter a whole number from 1 to 365')).toBeOnTheScreen();
});

it("shows the server's validation error at its field", async () => {
  const fields = { model: 'Text must not contain a NUL character' };
  app.fakeApi.overrideRoute('POST /tools', new Refusal(400, 'validation_failed', '', { fields }));
  await openFilledForm();

  await pressButton('Save');

  expect(screen.getByHintText(fields.model)).toHaveAccessibleName('Model');
});

it('fills the category from a suggestion', async () => {
  app.database.addTool({ category: 'Saws' });
  await openFilledForm();

  await pressButton('Saws');

  expect(screen.getByLabelText('Category')).toHaveDisplayValue('Saws');
});

it('adds one tool when the save is repeated after a lost reply', async () => {
  const restoreRoute = app.fakeApi.overrideRoute('POST /tools', (_request, runRoute) => {
    runRoute();
    return 'network_error';
  });
  await openFilledForm();
  await pressButton('Save');
  await screen.findByText(/Can't reach the server/);
  restoreRoute();

  await pressButton('Save');

  expect(await screen.findByText('Jigsaw added')).toBeOnTheScreen();
  expect(listJigsaws()).toHaveLength(1);
});

it('asks before it discards a draft', async () => {
  await openFilledForm();

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Jigsaw');
});

describe('the label', () => {
  it('comes from the qrValue parameter', async () => {
    await openFilledForm('/admin/tools/new?qrValue=LABEL-1');

    await pressButton('Save');

    expect(listJigsaws()).toMatchObject([{ qr_value: 'LABEL-1' }]);
  });

  it('is saved exactly as scanned', async () => {
    await openFilledForm();
    await pressButton('Scan label');
    await app.services.camera.scanCode(' LABEL-1\n');

    await pressButton('Save');

    expect(listJigsaws()).toMatchObject([{ qr_value: ' LABEL-1\n' }]);
  });

  it('is trimmed when typed', async () => {
    await openFilledForm();
    await fillField('QR label', 'LABEL-1 ');

    await pressButton('Save');

    expect(listJigsaws()).toMatchObject([{ qr_value: 'LABEL-1' }]);
  });

  it('is refused above 200 characters', async () => {
    await openFilledForm();
    await fillField('QR label', 'x'.repeat(201));

    await pressButton('Save');

    expect(screen.getByText('A label can hold up to 200 characters')).toBeOnTheScreen();
  });

  it('is moved only after a question that gives the name and tag of its tool', async () => {
    app.database.addTool({ name: 'Impact Drill', asset_tag: 'D-07', qr_value: 'LABEL-1' });
    await openFilledForm('/admin/tools/new?qrValue=LABEL-1');

    await pressButton('Save');

    expect(screen.getByText(/It's on Impact Drill \(D-07\)/)).toBeOnTheScreen();
  });

  it('stays on its tool when the move is declined', async () => {
    const drill = app.database.addTool({ qr_value: 'LABEL-1' });
    await openFilledForm('/admin/tools/new?qrValue=LABEL-1');

    await pressButton('Save');
    await pressButton('Cancel');

    expect(app.database.getTool(drill.id).qr_value).toBe('LABEL-1');
    expect(listJigsaws()).toEqual([]);
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });
});

describe('"Save and add another"', () => {
  it('suggests the next free tag', async () => {
    app.database.addTool({ asset_tag: 's-02' });
    await openFilledForm();

    await pressButton('Save and add another');

    expect(screen.getByLabelText('Asset tag')).toHaveDisplayValue('S-03');
  });

  it('keeps the location and clears what identifies the tool', async () => {
    await openFilledForm('/admin/tools/new?qrValue=LABEL-1');
    await fillField('Location', 'Van 2');
    await fillField('Serial number', '00120');

    await pressButton('Save and add another');

    expect(screen.getByLabelText('Location')).toHaveDisplayValue('Van 2');
    expect(screen.queryByDisplayValue(/Jigsaw|LABEL-1|00120/)).toBeNull();
  });

  it('lets the untouched next form close without a question', async () => {
    await openFilledForm();
    await pressButton('Save and add another');

    await pressButton('Back');

    expect(screen.queryByLabelText('Asset tag')).toBeNull();
  });
});
