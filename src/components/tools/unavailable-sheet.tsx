import type { Tool } from '@/api/generated';
import { goBack } from '@/components/nav/go-back';
import { ToolSheet } from '@/components/tools/tool-sheet';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';

interface UnavailableSheetProps {
  tool: Tool;
  title: string;
  message: string;
}

/** Replaces a sheet whose command does not apply, usually because the tool has just changed. */
export function UnavailableSheet({ tool, title, message }: UnavailableSheetProps) {
  return (
    <ToolSheet
      tool={tool}
      title={tool.name}
      footer={<Button label="OK" variant="neutral" onPress={goBack} />}
    >
      <EmptyState icon="information-circle-outline" tone="grey" title={title} message={message} />
    </ToolSheet>
  );
}
