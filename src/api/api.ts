import type { Services } from '@/device/services';

import { createAccountApi } from './accounts';
import { type ClientOptions, createHttpClient } from './client';
import { createCustodyApi } from './custody';
import { createEventApi } from './events';
import { createExportApi } from './exports';
import { createImportApi } from './imports';
import { createInviteApi } from './invites';
import { createLabelApi } from './labels';
import { createMediaApi } from './media';
import { createTicketApi } from './tickets';
import { createToolApi } from './tools';
import { createTransferApi } from './transfers';
import { createUserApi } from './users';

export type Api = ReturnType<typeof createApi>;

/** Returns a function per JSON endpoint, named after its operation id in `openapi.json`. */
export function createApi(
  services: Pick<Services, 'api' | 'appendFile'>,
  options: ClientOptions = {},
) {
  const http = createHttpClient(services.api, options);
  return {
    ...createAccountApi(http),
    ...createCustodyApi(http),
    ...createEventApi(http),
    ...createExportApi(http),
    ...createImportApi(http, services.appendFile),
    ...createInviteApi(http),
    ...createLabelApi(http),
    ...createMediaApi(http, services.appendFile),
    ...createTicketApi(http),
    ...createToolApi(http),
    ...createTransferApi(http),
    ...createUserApi(http),
  };
}
