import { expect, type Page } from '@playwright/test';

import type { Tool } from '@/api/generated';

import { addPhoto, chooseCondition, confirmCheckOut } from './field-steps';
import type { Phone } from './phone';

/** Runs in the page, and reads the store of `dev/preview/browser/storage.ts`. */
function readStoredValues(): Promise<string> {
  return new Promise((resolve) => {
    const connection = indexedDB.open('keyval-store');
    connection.onsuccess = () => {
      const request = connection.result.transaction('keyval').objectStore('keyval').getAll();
      request.onsuccess = () => resolve(request.result.join());
    };
  });
}

/** Runs in the page, and writes to the same store. */
export function writeStoredValue({ key, value }: { key: string; value: string }): void {
  const connection = indexedDB.open('keyval-store');
  connection.onsuccess = () =>
    connection.result.transaction('keyval', 'readwrite').objectStore('keyval').put(value, key);
}

/** Caches are written in the background, so a restart must wait until they contain `text`. */
export async function waitUntilStored(page: Page, text: string): Promise<void> {
  // Opening the database before the app has would create it without its object store.
  await page.getByRole('heading').first().waitFor();
  await expect.poll(() => page.evaluate(readStoredValues)).toContain(text);
}

export async function openQueue(phone: Phone): Promise<void> {
  await phone.openTab('More');
  await phone.page.getByRole('button', { name: 'Offline queue' }).click();
}

export async function pressBack(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}

/** From any tab, through Tool detail. Ends on the Tools tab. */
export async function checkOutFromList(phone: Phone, tool: Tool): Promise<void> {
  const { page } = phone;
  await phone.openTab('Tools');
  await page.getByRole('button', { name: tool.name }).click();
  await page.getByRole('button', { name: /^Check out/ }).click();
  await confirmCheckOut(page);
  await pressBack(page);
}

/** From any tab: checks in as Not working, with a photo and the report "Won't turn on". */
export async function checkInAsFaulty(phone: Phone, tool: Tool): Promise<void> {
  const { page } = phone;
  await phone.openTab('My Tools');
  await page.getByRole('button', { name: `Check in: ${tool.name}` }).click();
  await addPhoto(page);
  await chooseCondition(page, 'Not working');
  await page.getByRole('button', { name: 'Next: report problem' }).click();
  await page.getByRole('button', { name: "Won't turn on" }).click();
  await page.getByRole('button', { name: 'Save check-in' }).click();
  await expect(page.getByRole('button', { name: 'Save check-in' })).toBeHidden();
}
