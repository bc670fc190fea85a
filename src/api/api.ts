import { createAccountApi } from '@/api/accounts';
import { type ClientOptions, createHttpClient } from '@/api/client';
import { createCustodyApi } from '@/api/custody';
import { createEventApi } from '@/api/events';
import { createExportApi } from '@/api/exports';
import { createImportApi } from '@/api/imports';
import { createInviteApi } from '@/api/invites';
import { createLabelApi } from '@/api/labels';
import { createMediaApi } from '@/api/media';
import { createTicketApi } from '@/api/tickets';
import { createToolApi } from '@/api/tools';
import { createTransferApi } from '@/api/transfers';
import { createUserApi } from '@/api/users';
import type { Services } from '@/device/services';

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
