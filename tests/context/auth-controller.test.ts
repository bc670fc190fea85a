import { AuthController } from '@/context/auth-controller';
import { saveSession } from '@/db/session-repository';

import { createFakeApi } from '../../dev/fake-api';
import { createTestServices } from '../support/test-services';

afterEach(() => jest.restoreAllMocks());

it('signs in to the organisation that a request with a lost reply created', async () => {
  const fakeApi = createFakeApi();
  const controller = new AuthController(createTestServices(fakeApi));
  fakeApi.database.codesByEmail.set('maya@example.com', '123456');
  await controller.verifyCode({ email: 'maya@example.com', code: '123456' });
  fakeApi.overrideRoute('POST /orgs', (_, runRoute) => {
    runRoute();
    return 'timeout';
  });
  const fields = { name: 'Shop A', display_name: 'Maya' };
  await expect(controller.createOrganisation({ ...fields, client_id: 'first' })).rejects.toThrow();

  await controller.createOrganisation({ ...fields, client_id: 'second' });

  expect(controller.store.getState().status).toBe('signed_in');
});

it('asks for a new sign-in if storage cannot be read', async () => {
  const services = createTestServices(createFakeApi());
  jest.spyOn(services.storage, 'getItem').mockRejectedValue(new Error('I/O error'));
  jest.spyOn(console, 'warn').mockImplementation();
  const controller = new AuthController(services);

  await controller.restoreSession();

  expect(controller.store.getState()).toMatchObject({
    status: 'signed_out',
    signOutReason: expect.stringContaining("Couldn't read"),
  });
});

it('opens the session in the foreground after a launch with the keychain locked', async () => {
  const fakeApi = createFakeApi();
  const services = createTestServices(fakeApi);
  await saveSession(services, fakeApi.database.addSession(fakeApi.database.addUser()));
  jest.spyOn(services.tokenStore, 'getToken').mockRejectedValueOnce(new Error('Keychain locked'));
  jest.spyOn(services.foreground, 'isForeground').mockReturnValueOnce(false);
  const controller = new AuthController(services);
  const restoration = controller.restoreSession();
  await jest.advanceTimersByTimeAsync(0);

  services.foreground.emit(true);
  await restoration;

  expect(controller.store.getState().status).toBe('signed_in');
});
