import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');

const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };

// The scenario continues in the last variant.
const VARIANTS = [
  { ...SMALL_PHONE, colorScheme: 'dark' },
  { ...SMALL_PHONE, colorScheme: 'light' },
  { ...LARGE_PHONE, colorScheme: 'dark' },
  { ...LARGE_PHONE, colorScheme: 'light' },
] as const;

// The other rules concern HTML structure, which the phone app does not have.
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'role-img-alt',
];

/** Returns the first screenshot that equals the one before it. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let image: Buffer = Buffer.alloc(0);
  await expect(async () => {
    const previousImage = image;
    image = await page.screenshot({ animations: 'disabled' });
    expect(image.equals(previousImage), 'the screen has stopped changing').toBe(true);
  }).toPass({ intervals: [150], timeout: 30_000 });
  return image;
}

async function listAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withRules(AXE_RULES)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.any[0]?.message} ${node.html}`),
  );
}

async function writeOverview(page: Page, name: string, images: Buffer[]): Promise<void> {
  const overview = await page.context().newPage();
  const tags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  const pixelRatio = await page.evaluate(() => window.devicePixelRatio);
  await overview.setContent(`
    <main style="display: inline-flex; align-items: start; gap: 16px; padding: 16px;
      background: #8593A8; zoom: ${1 / pixelRatio}">${tags.join('')}</main>`);
  await overview.locator('main').screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
  await overview.close();
}

/** Scrolls on the small phone, where `lastElement` is furthest from the top. */
export async function scrollToEnd(lastElement: Locator): Promise<void> {
  await lastElement.page().setViewportSize(SMALL_PHONE.viewport);
  await takeStableScreenshot(lastElement.page());
  await lastElement.evaluate((element) => element.scrollIntoView());
}

/** Keeps later success toasts on screen, by dropping the 3-second timer that hides them. */
export async function disableToastTimeout(page: Page): Promise<void> {
  await page.evaluate(() => {
    const startTimer = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delay?: number, ...handlerArguments: unknown[]) =>
        delay === 3000 ? 0 : startTimer(handler, delay, ...handlerArguments),
    });
  });
}

/** Writes `<name>/<theme>-<width>.png` for each variant, and all four side by side in `<name>.png`. */
export async function captureVariants(page: Page, name: string): Promise<void> {
  const directory = path.join(OUTPUT_DIRECTORY, name);
  await mkdir(directory, { recursive: true });
  const devTools = await page.context().newCDPSession(page);
  const images: Buffer[] = [];
  for (const { viewport, insets, colorScheme } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });

    const variantName = `${colorScheme}-${viewport.width}`;
    const image = await takeStableScreenshot(page);
    await writeFile(path.join(directory, `${variantName}.png`), image);
    images.unshift(image);
    expect.soft(await listAxeViolations(page), `axe on ${name}, ${variantName}`).toEqual([]);
  }
  await writeOverview(page, name, images);
}
