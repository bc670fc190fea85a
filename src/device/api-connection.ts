import type { AxiosAdapter } from 'axios';

import type { Unsubscribe } from '@/device/subscription';

export interface ChangeSubscriptionOptions {
  baseUrl: string;
  token: string;
  onChange: () => void;
}

export interface ApiConnection {
  /** Has no trailing slash. */
  baseUrl: string;
  /** XHR on a phone, because Expo's fetch rejects `LocalFile` parts. */
  adapter: AxiosAdapter | 'xhr';
  subscribeToChanges: (options: ChangeSubscriptionOptions) => Unsubscribe;
}
