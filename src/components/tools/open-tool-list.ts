import { router, type Href } from 'expo-router';

import type { ToolCounts } from '@/lib/tool-state';

/** The Tools tab stays mounted. A new `openedAt` makes it discard its previous search and filter. */
export function buildToolListHref(filter: keyof ToolCounts): Href {
  return { pathname: '/', params: { filter, openedAt: Date.now() } };
}

export function openToolList(filter: keyof ToolCounts): void {
  router.navigate(buildToolListHref(filter));
}
