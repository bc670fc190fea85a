import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import axios from 'axios';

import { type Api, createApi } from '@/api/api';
import { subscribeToChanges } from '@/api/socket';
import type { ApiConnection } from '@/device/api-connection';
import type { LocalFile } from '@/device/local-file';

import { createFakeApi } from '../../dev/fake-api';

import { PHOTO_PATH } from './member';
import { createEmail, getServerUrl, readSignInCode } from './server';

interface Backend {
  connection: ApiConnection;
  readCode: (email: string) => Promise<string>;
}

export const BACKENDS: Record<string, () => Backend> = {
  'the fake API': () => {
    const { connection, getSignInCode } = createFakeApi();
    return { connection, readCode: async (email) => getSignInCode(email) ?? '' };
  },
  'the real server': () => ({
    connection: { baseUrl: getServerUrl(), adapter: axios.getAdapter('fetch'), subscribeToChanges },
    readCode: readSignInCode,
  }),
};

async function appendFile(form: FormData, fieldName: string, file: LocalFile): Promise<void> {
  form.append(fieldName, new Blob([await readFile(file.uri)]), file.name);
}

export async function uploadPhoto(api: Api): Promise<string> {
  return (await api.uploadPhoto(PHOTO_PATH, randomUUID())).key;
}

export async function signIn({ connection, readCode }: Backend, email: string) {
  const services = { api: connection, appendFile };
  const anonymousApi = createApi(services);
  await anonymousApi.requestCode({ email });
  const { token, user } = await anonymousApi.verifyCode({ email, code: await readCode(email) });
  return { api: createApi(services, { token }), token, user };
}

/** Creates, through the API alone, an organisation with an admin, the employee Luis and a drill. */
export async function seedOrganisation(backend: Backend) {
  const { api: admin } = await signIn(backend, createEmail('dana'));
  await admin.createOrganisation({ client_id: randomUUID(), name: 'Shop A' });
  const email = createEmail('luis');
  await admin.createInvite({ client_id: randomUUID(), email, role: 'employee' });
  const { api: employee, token: employeeToken } = await signIn(backend, email);
  const drill = await admin.createTool({
    client_id: randomUUID(),
    name: 'Impact Drill',
    asset_tag: 'D-01',
  });
  return { admin, employee, employeeToken, drill };
}
