import type { Tool } from '@/api/generated';
import { reportWriteResult } from '@/components/status/report-write-result';
import { showDialog } from '@/components/ui/dialog';
import { useRetireTool } from '@/hooks/use-tool-administration';

/** Returns a function that asks, retires the tool, and resolves to whether it is now retired. */
export function useRetireDialog(): (tool: Tool) => Promise<boolean> {
  const { mutateAsync: retireTool } = useRetireTool();

  return async (tool) => {
    if (tool.holder_id !== null) {
      await showDialog({
        icon: 'archive',
        title: 'Check it in first',
        message: `${tool.name} can't be retired while it's checked out to ${tool.holder_name}.`,
        confirmLabel: 'OK',
        cancelLabel: null,
      });
      return false;
    }
    const isConfirmed = await showDialog({
      icon: 'archive',
      title: `Retire ${tool.name}?`,
      message:
        "Nobody will be able to check it out again. Its history is kept. This can't be undone.",
      confirmLabel: 'Retire',
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    return reportWriteResult(retireTool(tool), {
      success: `${tool.name} retired`,
      failure: `Couldn't retire ${tool.name}`,
    });
  };
}
