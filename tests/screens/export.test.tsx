import { screen } from '@testing-library/react-native';

import type { CurrentUser } from '@/api/generated';

import { createTestApp, pressButton, pressControl, type TestApp } from '../support/render-app';

let app: TestApp;
let admin: CurrentUser;

beforeEach(() => {
  app = createTestApp();
  admin = app.database.addUser({ role: 'admin' });
  app.fakeApi.overrideRoute('GET /exports/counts', {
    status: 200,
    body: { tools: 148, events: 25_001, tickets: 6, max_xlsx_row_count: 25_000 },
  });
});

function getDownloadUrl() {
  return app.services.documents.downloadFile.mock.lastCall?.[0].url;
}

it.each([
  { label: 'Excel', format: 'xlsx' },
  { label: 'CSV', format: 'csv' },
])('shares the tools as $label', async ({ label, format }) => {
  await app.renderApp(admin, '/admin/import-export');

  await pressButton('Tools');
  await pressControl('radio', label);
  await pressButton('Export and share');

  expect(getDownloadUrl()).toContain(`/exports/tools?format=${format}`);
  expect(app.services.documents.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ name: expect.stringMatching(`^tools-[\\d-]+\\.${format}$`) }),
  );
});

it('offers only CSV above the Excel limit', async () => {
  await app.renderApp(admin, '/admin/import-export');

  await pressButton('Activity');

  expect(await screen.findByRole('radio', { name: 'CSV', checked: true })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Excel' })).toBeNull();
});

it('exports activity with the current filter', async () => {
  const drill = app.database.addTool({ name: 'Impact Drill' });
  await app.renderApp(admin, '/admin/activity');
  await pressButton('Tool filter: any');
  await pressButton('Impact Drill');

  await pressButton('Export activity');
  await pressButton('Export and share');

  expect(getDownloadUrl()).toContain(`/exports/events?tool=${drill.id}`);
});

it('keeps the sheet open with the reason when the download fails', async () => {
  app.services.documents.downloadFile.mockRejectedValue(new TypeError('Network request failed'));
  await app.renderApp(admin, '/admin/import-export');

  await pressButton('Tickets');
  await pressButton('Export and share');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Can't reach the server/);
  expect(app.services.documents.shareFile).not.toHaveBeenCalled();
});
