import { AuthController } from '@/context/auth-controller';

import { createFakeApi } from '../../dev/fake-api';
import { createTestServices } from '../support/test-services';

import storedValues from './storage-v1.json';

// The sample is what installed phones hold. If this fails, migrate the data; keep the sample.
it('opens the session, tools and queue of storage format version 1 offline', async () => {
  const fakeApi = createFakeApi();
  fakeApi.switches.isOffline = true;
  const services = createTestServices(fakeApi);
  await services.tokenStore.setToken('token');
  for (const [key, value] of Object.entries(storedValues)) {
    await services.storage.setItem(key, JSON.stringify(value));
  }
  const controller = new AuthController(services);

  await controller.restoreSession();

  const { account, engine } = controller.store.getState().session!;
  const { actions, toolEntries } = engine.store.getState();
  expect(account.user.display_name).toBe('Luis Ortega');
  expect(actions).toEqual(Object.values(storedValues).filter((value) => 'kind' in value));
  expect(toolEntries.map((entry) => entry.tool)).toMatchObject([
    { name: 'Circular Saw', status: 'checked_out' },
    { name: 'Impact Drill', status: 'needs_repair', holder_name: 'Luis Ortega' },
  ]);
});
