import { ToolTile } from '@/components/tools/tool-tile';
import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { PENDING_SYNC } from '@/constants/appearance';
import type { Tone } from '@/constants/theme';
import type { BatchResult } from '@/hooks/use-batch-results';
import { capitalizeText, joinDetails } from '@/lib/text';

/** What a batch does to each tool, as it reads after a count. */
type BatchVerb = 'checked out' | 'checked in';

const MARKERS: Record<BatchResult['status'], { icon: IconName; tone: Tone }> = {
  synced: { icon: 'checkmark-circle', tone: 'green' },
  pending: PENDING_SYNC,
  failed: { icon: 'alert-circle', tone: 'red' },
  skipped: { icon: 'remove-circle', tone: 'grey' },
};

function isResultAccepted({ status }: BatchResult): boolean {
  return status === 'synced' || status === 'pending';
}

export function isBatchAccepted(results: readonly BatchResult[]): boolean {
  return results.every(isResultAccepted);
}

/** Puts the tools that need an explanation first. */
export function sortResults(results: readonly BatchResult[]): BatchResult[] {
  return [
    ...results.filter((result) => !isResultAccepted(result)),
    ...results.filter(isResultAccepted),
  ];
}

/** "2 of 3 checked out". */
export function summariseResults(results: readonly BatchResult[], verb: BatchVerb): string {
  return `${results.filter(isResultAccepted).length} of ${results.length} ${verb}`;
}

export function BatchResultRow({ result, verb }: { result: BatchResult; verb: BatchVerb }) {
  const { tool, status, reason } = result;
  const { icon, tone } = MARKERS[status];
  const successText = status === 'pending' ? PENDING_SYNC.label : capitalizeText(verb);
  return (
    <Row
      leading={<ToolTile tool={tool} tone={tone} />}
      title={tool.name}
      subtitle={joinDetails(tool.asset_tag, reason ?? successText)}
      subtitleTone={status === 'failed' ? tone : undefined}
      trailing={<Icon name={icon} size={24} color={tone} />}
    />
  );
}
