import { router } from 'expo-router';

import type { Tool } from '@/api/generated';
import { openTool } from '@/components/tools/open-tool';
import { isToolMissing } from '@/lib/tool-state';

function getSheetPath(tool: Tool, userId: string) {
  if (isToolMissing(tool)) return '/mark-found';
  if (tool.offer_recipient_id === userId) return '/accept-transfer';
  if (tool.holder_id === userId) return '/check-in';
  return tool.status === 'available' ? '/check-out' : null;
}

/** Opens the sheet for what the user most likely came to do, or Tool detail if there is none. */
export function openScannedTool(tool: Tool, userId: string): void {
  const pathname = getSheetPath(tool, userId);
  if (pathname) router.navigate({ pathname, params: { toolId: tool.id } });
  else openTool(tool);
}
