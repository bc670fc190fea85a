import { router } from 'expo-router';

import type { Tool } from '@/api/generated';
import { ToolSheet } from '@/components/tools/tool-sheet';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';

interface RefusalSheetProps {
  tool: Tool;
  /** The title of the sheet that this one replaces. */
  title: string;
  reason: string;
}

/** Replaces a sheet whose command does not apply, usually because the tool has just changed. */
export function RefusalSheet({ tool, title, reason }: RefusalSheetProps) {
  return (
    <ToolSheet
      tool={tool}
      title={title}
      footer={
        <Button
          label="View tool"
          variant="tinted"
          onPress={() => router.dismissTo({ pathname: '/tools/[id]', params: { id: tool.id } })}
        />
      }
    >
      <ErrorBanner message={reason} />
    </ToolSheet>
  );
}
