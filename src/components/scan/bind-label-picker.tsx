import { router } from 'expo-router';

import { getErrorMessage } from '@/api/errors';
import type { Tool } from '@/api/generated';
import { ToolPicker } from '@/components/tools/tool-picker';
import { useLabelMoveDialog } from '@/components/tools/use-label-move-dialog';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { showDialog } from '@/components/ui/dialog';
import { showToast } from '@/components/ui/toast';
import { useUpdateTool } from '@/hooks/use-tool-writes';

function confirmLabelReplacement(tool: Tool): Promise<boolean> {
  return showDialog({
    icon: 'qr-code',
    title: 'Replace its label?',
    message: `${tool.name} (${tool.asset_tag}) already has a label, which will stop working.`,
    confirmLabel: 'Replace label',
  });
}

/** Binds `qrValue` to the tool that an admin picks, or to a new one. */
export function BindLabelPicker({ qrValue, onClose }: { qrValue: string; onClose: () => void }) {
  const updateTool = useUpdateTool(useLabelMoveDialog());

  function finishBinding(boundTool: Tool | null) {
    if (!boundTool) return;
    onClose();
    showToast({ kind: 'success', title: `Label bound to ${boundTool.name}` });
  }

  async function bindLabel(tool: Tool) {
    if (updateTool.isPending) return;
    if (tool.qr_value !== null && !(await confirmLabelReplacement(tool))) return;
    updateTool.mutate(
      { toolId: tool.id, fields: { qr_value: qrValue } },
      { onSuccess: finishBinding },
    );
  }

  function addTool() {
    onClose();
    // `useLocalSearchParams` decodes a second time, which would corrupt a label with "%20".
    const params = { qrValue: encodeURIComponent(qrValue) };
    router.navigate({ pathname: '/admin/tools/new', params });
  }

  return (
    <ToolPicker
      title="Bind to tool"
      subtitle="Which tool is this label on?"
      filter={{ isActive: true }}
      onSelect={bindLabel}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner message={updateTool.error && getErrorMessage(updateTool.error)} />
          <Button
            label={updateTool.isPending ? 'Binding label…' : 'Add a new tool'}
            icon="add"
            variant="tinted"
            isLoading={updateTool.isPending}
            onPress={addTool}
          />
        </>
      }
    />
  );
}
