import type { ComponentProps } from 'react';

import { EmptyState } from '@/components/ui/empty-state';

interface NoMatchesProps extends Pick<ComponentProps<typeof EmptyState>, 'message' | 'action'> {
  /** What was searched or filtered, as it follows "No matching": "tools". */
  subject: string;
}

export function NoMatches({ subject, ...stateProps }: NoMatchesProps) {
  return <EmptyState icon="search" tone="grey" title={`No matching ${subject}`} {...stateProps} />;
}
