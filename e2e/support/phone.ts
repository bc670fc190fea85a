import type { Page } from '@playwright/test';

import type { Account, Tool } from '@/api/generated';

import { renderBarcode } from './barcodes';
import { type CameraPermission, type CameraScene, installFakeCamera } from './fake-camera';
import type { Member } from './member';
import { PREVIEW_URL, servePreviewFiles } from './preview-files';
import { getServerUrl, readSignInCode } from './server';

export interface PhoneOptions {
  /** The route to open. */
  path?: string;
  cameraPermission?: CameraPermission;
  notificationPermission?: 'blocked';
  /** Runs before the app starts; for example, to delay or fail its first requests. */
  beforeStart?: (page: Page) => Promise<unknown>;
}

/** Runs in the page. Chromium drops a query's change event if `matches` is read before it. */
function preserveMediaChangeEvents(): void {
  const matchMedia = window.matchMedia.bind(window);
  window.matchMedia = (query) =>
    Object.defineProperty(matchMedia(query), 'matches', { get: () => matchMedia(query).matches });
}

/** One installation of the app, with its own storage, camera and network. */
export class Phone {
  private readonly scene: CameraScene = { permission: 'granted', labelUrl: null };

  constructor(readonly page: Page) {}

  async startApp(member: Member | null, options: PhoneOptions): Promise<void> {
    const context = this.page.context();
    const session = member && { token: member.token, ...(await member.get<Account>('/me')) };
    this.setCameraPermission(options.cameraPermission ?? 'granted');
    await servePreviewFiles(context);
    await context.exposeFunction('getCameraScene', () => this.scene);
    await context.addInitScript(installFakeCamera);
    await context.addInitScript(preserveMediaChangeEvents);
    await context.addInitScript(
      (testOptions) => {
        window.testOptions = testOptions;
        // Chromium's offline emulation loses `navigator.onLine` in a reload.
        Object.defineProperty(navigator, 'onLine', { get: () => !sessionStorage.isOffline });
      },
      {
        serverUrl: getServerUrl(),
        session,
        notificationPermission: options.notificationPermission,
      },
    );
    await options.beforeStart?.(this.page);
    await this.restartApp(options.path);
  }

  /** Restarts the app at `path`, keeping only its storage. */
  async restartApp(path = '/'): Promise<void> {
    await this.page.goto(`${PREVIEW_URL}${path}`);
    await this.page.locator('#root > *').first().waitFor({ state: 'attached' });
  }

  /** Goes through the sign-in screens with the code that arrives by mail. */
  async signIn(email: string): Promise<void> {
    await this.page.getByLabel('Work email').fill(email);
    await this.page.getByRole('button', { name: 'Send code' }).click();
    await this.page.getByLabel('6-digit code').fill(await readSignInCode(email));
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
  }

  /** Shows a QR code to the camera until `hideLabel` or the next label. */
  async showLabel(label: Tool | string): Promise<void> {
    const value = typeof label === 'string' ? label : label.qr_value;
    if (value === null) throw new Error('showLabel requires a tool that has a qr_value');
    this.showLabelImage(await renderBarcode(value, 'QRCode'));
  }

  showLabelImage(png: Buffer): void {
    this.scene.labelUrl = `data:image/png;base64,${png.toString('base64')}`;
  }

  hideLabel(): void {
    this.scene.labelUrl = null;
  }

  setCameraPermission(permission: CameraPermission): void {
    this.scene.permission = permission;
  }

  async goOffline(): Promise<void> {
    await this.page.context().setOffline(true);
    await this.page.evaluate(() => {
      sessionStorage.setItem('isOffline', 'true');
      window.dispatchEvent(new Event('offline'));
    });
  }

  async goOnline(): Promise<void> {
    await this.page.context().setOffline(false);
    await this.page.evaluate(() => {
      sessionStorage.removeItem('isOffline');
      window.dispatchEvent(new Event('online'));
    });
  }
}
