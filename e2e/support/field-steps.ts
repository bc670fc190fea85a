import { expect, type Page } from '@playwright/test';

import type { Tool } from '@/api/generated';

import type { Phone } from './phone';

type ConditionLabel = 'Good' | 'Usable with issue' | 'Not working';

/** On the Scan tab: shows the label until a screen or sheet about `tool` opens. */
export async function scanTool(phone: Phone, tool: Tool): Promise<void> {
  await phone.showLabel(tool);
  await expect(phone.page.getByRole('heading', { name: tool.name })).toBeVisible();
  phone.hideLabel();
}

/** On the Scan tab in "Several" mode: shows each label until its tool is in the drawer. */
export async function scanBatch(phone: Phone, tools: readonly Tool[]): Promise<void> {
  for (const [index, tool] of tools.entries()) {
    await phone.showLabel(tool);
    await expect(phone.page.getByText(new RegExp(`^${index + 1} scanned`))).toBeVisible();
  }
}

export async function chooseCondition(page: Page, name: ConditionLabel): Promise<void> {
  await page.getByRole('radio', { name }).click();
}

/** In the open camera. */
export async function takePhoto(page: Page): Promise<void> {
  // In a browser, expo-camera reports that it is ready before the video has a frame.
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await page.getByRole('button', { name: 'Take photo', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Take photo', exact: true })).toBeHidden();
}

/** In any form with a photo field. */
export async function addPhoto(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Add photo' }).click();
  await takePhoto(page);
}

/** In the open check-out sheet: chooses Good, confirms, and waits for the sheet to close. */
export async function confirmCheckOut(page: Page): Promise<void> {
  await chooseCondition(page, 'Good');
  await page.getByRole('button', { name: 'Confirm check-out' }).click();
  await expect(page.getByRole('heading', { name: /^Check out / })).toBeHidden();
}

/** In the open check-in sheet: adds a photo, chooses Good, saves, and waits for it to close. */
export async function confirmCheckIn(page: Page): Promise<void> {
  await addPhoto(page);
  await chooseCondition(page, 'Good');
  await page.getByRole('button', { name: 'Save check-in' }).click();
  await expect(page.getByRole('heading', { name: /^Check in / })).toBeHidden();
}
