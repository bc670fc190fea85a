import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { ImportColumn, ImportReport } from '@/api/generated';

import { Refusal } from '../../dev/fake-api/refusal';
import {
  advanceTime,
  createTestApp,
  pressButton,
  pressControl,
  type TestApp,
} from '../support/render-app';

const ROUTE = 'POST /imports/tools';
const FILE = { uri: 'file:///tools.csv', name: 'tools.csv', type: 'text/csv', byteCount: 90 };
const COLUMNS: ImportColumn[] = [
  { index: 0, letter: 'A', header: 'Item', sample_values: ['Drill', 'Saw'], fields: ['name'] },
  { index: 1, letter: 'B', header: 'Kept in', sample_values: ['Van 2'], fields: [] },
];
const REPORT: ImportReport = {
  sheet_name: null,
  sheet_names: [],
  header_row_number: 1,
  columns: COLUMNS,
  row_count: 2,
  create_count: 2,
  update_count: 0,
  skip_count: 0,
  generated_tag_count: 2,
  errors: [],
  skipped_rows: [],
  sample_tools: [],
};

let app: TestApp;

beforeEach(async () => {
  app = createTestApp();
  app.services.documents.pickSpreadsheet.mockResolvedValue(FILE);
  setReport({});
  await app.renderApp(app.database.addUser({ role: 'admin' }), '/admin/import');
});

function setReport(fields: Partial<ImportReport>) {
  app.fakeApi.overrideRoute(ROUTE, { status: 200, body: { ...REPORT, ...fields } });
}

function listBodies() {
  return app.fakeApi.listRequests(ROUTE).map((request) => request.body);
}

async function openReview() {
  await pressButton('Choose a file');
  await pressButton('Continue');
}

async function setSwitch(name: string, value: boolean) {
  fireEvent(await screen.findByRole('switch', { name }), 'valueChange', value);
  await advanceTime(100);
}

it('shows the suggested column with sample values', async () => {
  await pressButton('Choose a file');

  expect(await screen.findByRole('button', { name: 'Name' })).toHaveTextContent(
    /From “Item”Drill · Saw/,
  );
});

it('lists the columns that will not be imported', async () => {
  await pressButton('Choose a file');

  expect(await screen.findByText('Kept in')).toBeOnTheScreen();
});

it('sends only a dry run before the confirmation', async () => {
  await openReview();

  expect(listBodies()).toEqual([expect.objectContaining({ dry_run: 'true' })]);
});

it('imports with a changed mapping and shows the result', async () => {
  await pressButton('Choose a file');

  await pressButton('Location');
  await pressControl('radio', 'Kept in');
  await pressButton('Continue');
  await pressButton('Import 2 tools');

  expect(await screen.findByText('2 tools imported')).toBeOnTheScreen();
  expect(listBodies().at(-1)).toMatchObject({ column_mapping: '{"name":0,"location":1}' });
});

it('cannot continue while no column identifies a tool', async () => {
  await pressButton('Choose a file');

  await pressButton('Name');
  await pressButton('Use no column');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('asks for a new mapping when another sheet is chosen', async () => {
  setReport({ sheet_name: 'North', sheet_names: ['North', 'South'] });
  await pressButton('Choose a file');

  await pressControl('radio', 'South');

  expect(listBodies().at(-1)).toMatchObject({ sheet_name: 'South' });
  expect(listBodies().at(-1)).not.toHaveProperty('column_mapping');
});

it('lists each problem with its row number', async () => {
  setReport({ errors: [{ row_number: 7, message: 'No name or model' }] });

  await openReview();

  expect(screen.getByText('Row 7')).toBeOnTheScreen();
  expect(screen.getByText('No name or model')).toBeOnTheScreen();
});

it('recounts when existing tools are to be updated', async () => {
  await openReview();
  setReport({ update_count: 5 });

  await setSwitch('Update existing tools', true);

  expect(screen.getByRole('button', { name: 'Import 2, update 5' })).toBeEnabled();
  expect(listBodies().at(-1)).toMatchObject({ update_existing: 'true' });
});

it('repeats the client_id after a timeout', async () => {
  await openReview();
  app.fakeApi.overrideRoute(ROUTE, 'timeout');
  await pressButton('Import 2 tools');
  await advanceTime(5 * 60_000);

  await pressButton('Import 2 tools');

  const [, firstAttempt, secondAttempt] = listBodies();
  expect(secondAttempt).toEqual(firstAttempt);
});

it("goes back one step with the system's back action", async () => {
  await openReview();

  act(() => router.back());

  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

it("shows the server's reason for refusing a file", async () => {
  app.fakeApi.overrideRoute(ROUTE, new Refusal(400, 'validation_failed', 'This file is empty'));

  await pressButton('Choose a file');

  expect(await screen.findByText('This file is empty')).toBeOnTheScreen();
});

it('refuses an oversized file without uploading it', async () => {
  app.services.documents.pickSpreadsheet.mockResolvedValue({ ...FILE, byteCount: 11_000_000 });

  await pressButton('Choose a file');

  expect(await screen.findByText('A file can be at most 10 MB')).toBeOnTheScreen();
  expect(listBodies()).toEqual([]);
});
