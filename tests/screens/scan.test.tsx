import { act, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import type { CurrentUser, Tool } from '@/api/generated';

import { createBaseScenario } from '../support/base-scenario';
import { checkOutOnServer, scanLabel } from '../support/field-steps';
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
});

describe('a known label', () => {
  it('opens check-out without waiting for the server', async () => {
    await app.renderApp(employee, '/scan');
    app.fakeApi.switches.isSlow = true;

    await scanLabel(app, 'drill');

    expect(screen.getByRole('heading', { name: 'Check out Impact Drill' })).toBeOnTheScreen();
  });

  it('opens check-in for its holder, also when the tool needs repair', async () => {
    app.database.saveTool({ ...checkOutOnServer(app, drill, employee), status: 'needs_repair' });
    await app.renderApp(employee, '/scan');

    await scanLabel(app, 'drill');

    expect(app.getPathname()).toBe('/check-in');
  });

  it('opens Tool detail when someone else holds the tool', async () => {
    checkOutOnServer(app, drill, employee);
    await app.renderApp(admin, '/scan');

    await scanLabel(app, 'drill');

    expect(app.getPathname()).toBe(`/tools/${drill.id}`);
  });

  it('opens the handover for the user to whom the tool is offered', async () => {
    const offer = { offer_id: app.database.createId(), offer_recipient_id: employee.id };
    app.database.saveTool({ ...checkOutOnServer(app, drill, admin), ...offer });
    await app.renderApp(employee, '/scan');

    await scanLabel(app, 'drill');

    expect(app.getPathname()).toBe('/accept-transfer');
  });

  it('offers to mark a missing tool as found', async () => {
    app.database.saveTool({ ...drill, missing_since: new Date().toISOString() });
    await app.renderApp(employee, '/scan');

    await scanLabel(app, 'drill');

    expect(app.getPathname()).toBe('/mark-found');
  });
});

describe('after a check-out', () => {
  beforeEach(async () => {
    await app.renderApp(employee, '/scan');
    await scanLabel(app, 'drill');
    await advanceTime(10_000);
    await pressControl('radio', 'Good');
    await pressButton('Confirm check-out');
  });

  it('ignores the label that is still in view', async () => {
    await scanLabel(app, 'drill');

    expect(app.getPathname()).toBe('/scan');
  });

  it('scans the ignored label on request', async () => {
    await scanLabel(app, 'drill');

    await pressButton('Scan this label again');

    expect(app.getPathname()).toBe('/check-in');
  });

  it('scans the same label at once after hours in the background', async () => {
    await act(async () => app.services.foreground.emit(false));
    jest.setSystemTime(dayjs().add(8, 'hour').valueOf());
    await act(async () => app.services.foreground.emit(true));

    await scanLabel(app, 'drill');

    expect(app.getPathname()).toBe('/check-in');
  });

  it('scans the label again once it has left the view', async () => {
    await advanceTime(6000);

    await scanLabel(app, 'drill');

    expect(app.getPathname()).toBe('/check-in');
  });
});

describe('an unknown label', () => {
  it('is found by a pull if it was bound a moment ago', async () => {
    await app.renderApp(employee, '/scan');
    app.database.addTool({ name: 'Laser Level', qr_value: 'level' });

    await scanLabel(app, 'level');

    expect(screen.getByRole('heading', { name: 'Check out Laser Level' })).toBeOnTheScreen();
  });

  it('cannot be bound by an employee', async () => {
    await app.renderApp(employee, '/scan');

    await scanLabel(app, 'blank');

    expect(screen.getByText('Label not registered')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Bind to tool' })).toBeNull();
  });

  it('is qualified with a warning while the phone is offline', async () => {
    await app.renderApp(employee, '/scan');
    await app.setOnline(false);

    await scanLabel(app, 'blank');

    expect(screen.getByText(/may not have reached this phone/)).toBeOnTheScreen();
  });

  it('does not block the next scan while its pull is slow', async () => {
    await app.renderApp(employee, '/scan');
    app.fakeApi.switches.isSlow = true;
    await scanLabel(app, 'blank');

    await scanLabel(app, 'drill');
    await advanceTime(7000);

    expect(app.getPathname()).toBe('/check-out');
    expect(screen.queryByText('Label not registered', { includeHiddenElements: true })).toBeNull();
  });

  it("replaces a tool's label only after the admin confirms", async () => {
    await app.renderApp(admin, '/scan');
    await scanLabel(app, 'blank');
    await pressButton('Bind to tool');

    await pressButton('Impact Drill');
    expect(app.database.getTool(drill.id).qr_value).toBe('drill');
    await pressButton('Replace label');

    expect(app.database.getTool(drill.id).qr_value).toBe('blank');
  });
});

describe('Type a tag', () => {
  beforeEach(async () => {
    await app.renderApp(employee, '/scan');
    await pressButton('Type a tag');
  });

  it('ignores letter case and surrounding spaces', async () => {
    await fillField('Asset tag', ' d-01 ');
    await pressButton('Find tool');

    expect(app.getPathname()).toBe('/check-out');
  });

  it('names a tag that no tool has', async () => {
    await fillField('Asset tag', 'Z-99');
    await pressButton('Find tool');

    expect(await screen.findByText('No tool has the tag “Z-99”')).toBeOnTheScreen();
  });
});
