import { createApi } from '@/api/api';
import { downloadApiFile } from '@/api/downloads';
import { getErrorMessage } from '@/api/errors';
import { fetchAllPages } from '@/api/pages';
import { DownloadError } from '@/device/download';

import { createFakeApi } from '../../dev/fake-api';
import type { FakeOutcome } from '../../dev/fake-api/adapter';
import { Refusal } from '../../dev/fake-api/refusal';
import { createTestServices } from '../support/test-services';

function createClient() {
  const fakeApi = createFakeApi();
  const services = createTestServices(fakeApi);
  const { token } = fakeApi.database.addSession(fakeApi.database.addUser({ role: 'admin' }));
  return { fakeApi, services, api: createApi(services, { token }) };
}

it.each<[FakeOutcome, string]>([
  ['network_error', "Can't reach the server. Check your connection"],
  ['timeout', 'took too long'],
  [{ status: 200, body: '<html>Guest Wi-Fi</html>' }, "If you're on Wi-Fi"],
  [new Refusal(500, 'internal_error', 'Traceback'), 'ran into a problem'],
  [new Refusal(409, 'user_holds_tools', 'User holds 1 tool'), 'User holds 1 tool'],
])('describes failure %# to the user', async (outcome, expectedText) => {
  const { fakeApi, api } = createClient();
  fakeApi.overrideRoute('GET /me', outcome);

  const message = await api.getAccount().catch(getErrorMessage);

  expect(message).toContain(expectedText);
});

it("does not show the user a programming error's message", () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe('Something went wrong. Try again.');
});

it('repeats a read once after a dropped connection', async () => {
  const { fakeApi, api } = createClient();
  fakeApi.overrideRoute('GET /me', 'network_error');

  await expect(api.getAccount()).rejects.toMatchObject({ code: 'network_error' });

  expect(fakeApi.listRequests('GET /me')).toHaveLength(2);
});

it('does not repeat a write', async () => {
  const { fakeApi, api } = createClient();
  fakeApi.overrideRoute('POST /auth/request-code', 'network_error');

  await expect(api.requestCode({ email: 'maya@example.com' })).rejects.toThrow();

  expect(fakeApi.listRequests('POST /auth/request-code')).toHaveLength(1);
});

it('collects every page of a list', async () => {
  const { fakeApi, api } = createClient();
  while (fakeApi.database.users.length < 450) fakeApi.database.addUser();

  expect(await fetchAllPages(api.listUsers)).toHaveLength(450);
});

describe('a download', () => {
  const request = { path: '/exports/events', fileName: 'activity.csv', mimeType: 'text/csv' };

  it('carries the token and the parameters that are set', async () => {
    const { services } = createClient();

    await downloadApiFile(services, 'secret', {
      ...request,
      params: { format: 'csv', tool: null },
    });

    expect(services.documents.downloadFile.mock.calls[0]?.[0]).toMatchObject({
      url: `${services.api.baseUrl}/exports/events?format=csv`,
      headers: { Authorization: 'Bearer secret' },
    });
  });

  it("rejects with the server's refusal", async () => {
    const { services } = createClient();
    const { body } = new Refusal(409, 'limit_exceeded', 'Choose CSV for this many rows');
    services.documents.downloadFile.mockRejectedValue(new DownloadError(409, JSON.stringify(body)));

    const message = await downloadApiFile(services, 'secret', request).catch(getErrorMessage);

    expect(message).toBe('Choose CSV for this many rows');
  });
});
