import { router } from 'expo-router';

import type { ToolCounts } from '@/lib/tool-state';

export function openToolList(filter: keyof ToolCounts): void {
  router.navigate({ pathname: '/', params: { filter } });
}
