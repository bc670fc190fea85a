import type { ExportResource } from '@/api/exports';
import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';

interface ExportAppearance {
  label: string;
  description: string;
  icon: IconName;
  tone: Tone;
}

export const EXPORT_RESOURCES: Record<ExportResource, ExportAppearance> = {
  tools: { label: 'Tools', description: 'With status and holder', icon: 'hammer', tone: 'blue' },
  events: { label: 'Activity', description: 'The whole history', icon: 'pulse', tone: 'green' },
  tickets: {
    label: 'Tickets',
    description: 'Every repair report',
    icon: 'construct',
    tone: 'amber',
  },
};
