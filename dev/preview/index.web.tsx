import { registerRootComponent } from 'expo';

import { Root } from '@/root';

import { createBrowserServices } from './browser/browser-services';
import { installSystemFont } from './browser/system-font';

installSystemFont();

const services = createBrowserServices({
  baseUrl: `http://${location.hostname}:8000`,
  adapter: 'xhr',
  subscribeToChanges: () => () => undefined,
});

registerRootComponent(() => <Root services={services} />);
