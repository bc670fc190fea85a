import { useIsMutating } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';

import type { Tool } from '@/api/generated';
import { reportWriteResult } from '@/components/status/report-write-result';
import { useRetireDialog } from '@/components/tools/use-retire-dialog';
import { useOfferCommands } from '@/components/transfers/use-offer-commands';
import { showDialog } from '@/components/ui/dialog';
import { useConfirmToolGood } from '@/hooks/use-tool-administration';
import type { ToolCommand } from '@/lib/tool-commands';

interface CommandRunner {
  runCommand: (command: ToolCommand) => Promise<void>;
  /** The command that is waiting for the server. */
  savingCommand: ToolCommand | null;
}

function useConfirmGoodDialog(): (tool: Tool) => Promise<void> {
  const { mutateAsync: confirmToolGood } = useConfirmToolGood();
  return async (tool) => {
    const isConfirmed = await showDialog({
      icon: 'checkmark-circle',
      title: `Is ${tool.name} Good?`,
      message: 'Confirm that it works as it should, and it goes back into service.',
      confirmLabel: "Yes, it's Good",
    });
    if (!isConfirmed) return;
    await reportWriteResult(confirmToolGood(tool), {
      success: `${tool.name} is back in service`,
      failure: `Couldn't confirm ${tool.name}`,
    });
  };
}

export function useCommandRunner(tool: Tool): CommandRunner {
  const confirmRetire = useRetireDialog();
  const confirmGood = useConfirmGoodDialog();
  const { cancelOffer, declineOffer } = useOfferCommands(tool);
  const isSaving = useIsMutating() > 0;
  // Names the tool, because a list recycles a card and its state for other tools.
  const [running, setRunning] = useState<{ toolId: string; command: ToolCommand } | null>(null);

  const params = { toolId: tool.id };
  const handlers: Record<ToolCommand, () => unknown> = {
    accept_transfer: () => router.navigate({ pathname: '/accept-transfer', params }),
    decline_transfer: declineOffer,
    mark_found: () => router.navigate({ pathname: '/mark-found', params }),
    check_out: () => router.navigate({ pathname: '/check-out', params }),
    check_in: () => router.navigate({ pathname: '/check-in', params }),
    offer_transfer: () => router.navigate({ pathname: '/offer-transfer', params }),
    cancel_transfer: cancelOffer,
    force_check_in: () => router.navigate({ pathname: '/check-in', params }),
    change_due_time: () => router.navigate({ pathname: '/due-time', params }),
    confirm_good: () => confirmGood(tool),
    report_problem: () => router.navigate({ pathname: '/report-problem', params }),
    report_missing: () => router.navigate({ pathname: '/report-missing', params }),
    edit: () => router.navigate({ pathname: '/admin/tools/[id]', params: { id: tool.id } }),
    print_label: () => router.navigate({ pathname: '/admin/labels', params }),
    retire: () => confirmRetire(tool),
    write_off: () => router.navigate({ pathname: '/write-off', params }),
  };

  async function runCommand(command: ToolCommand): Promise<void> {
    setRunning({ toolId: tool.id, command });
    await handlers[command]();
    setRunning(null);
  }

  const savingCommand = isSaving && running?.toolId === tool.id ? running.command : null;
  return { runCommand, savingCommand };
}
