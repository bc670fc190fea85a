import type { Tool } from '@/api/generated';
import { MissingBanner } from '@/components/missing/missing-banner';
import { Banner } from '@/components/ui/banner';
import type { ToolCommand } from '@/lib/tool-commands';

interface ToolBannerProps {
  tool: Tool;
  commands: readonly ToolCommand[];
}

function describeOffer({ tool, commands }: ToolBannerProps): { title: string; message: string } {
  if (commands.includes('accept_transfer')) {
    return {
      title: 'Offered to you',
      message: `${tool.holder_name} is handing it over.`,
    };
  }
  const holderText = commands.includes('cancel_transfer')
    ? 'You stay'
    : `${tool.holder_name} stays`;
  return {
    title: `Offered to ${tool.offer_recipient_name}`,
    message: `${holderText} responsible until it's accepted.`,
  };
}

/** Says what a tool is waiting for: to be found, accepted or confirmed Good. */
export function ToolBanner({ tool, commands }: ToolBannerProps) {
  if (tool.missing_since !== null) {
    return <MissingBanner missingSince={tool.missing_since} message="Seen it? Mark it as found." />;
  }
  if (tool.offer_id !== null) {
    return <Banner tone="blue" icon="swap-horizontal" {...describeOffer({ tool, commands })} />;
  }
  if (commands.includes('confirm_good')) {
    return (
      <Banner
        tone="amber"
        icon="construct"
        title="No open tickets"
        message="Try it, then confirm that it's Good."
      />
    );
  }
  return null;
}
