import { Banner } from '@/components/ui/banner';
import { TOOL_STATUSES } from '@/constants/appearance';
import { useNow } from '@/hooks/use-now';
import { formatAge } from '@/lib/dates';

export function MissingBanner({
  missingSince,
  message,
}: {
  missingSince: string;
  message: string;
}) {
  const now = useNow();
  const { tone, icon } = TOOL_STATUSES.missing;
  const title = `Reported missing ${formatAge(missingSince, now)}`;
  return <Banner tone={tone} icon={icon} title={title} message={message} />;
}
