import type { Page } from '@playwright/test';

import type { Tool } from '@/api/generated';

import type { Member } from './member';

/** On Tool detail. */
export async function selectMenuItem(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

export function offerTool(holder: Member, tool: Tool, recipient: Member): Promise<Tool> {
  return holder.post(`/tools/${tool.id}/transfer/offer`, { recipient_id: recipient.user.id });
}

export function reportMissing(reporter: Member, tool: Tool): Promise<Tool> {
  return reporter.post(`/tools/${tool.id}/report-missing`, { note: 'Last seen in van 3' });
}
