import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { Tool } from '@/api/generated';
import { useCheckInDraft, type CheckInInput } from '@/components/check-in/use-check-in-draft';
import { describeReport } from '@/components/problems/report-problem-sheet';
import { useActionSheet } from '@/components/tools/use-action-sheet';
import { MAX_PHOTO_COUNT } from '@/constants/limits';
import { useSession } from '@/hooks/use-session';
import { describeCheckInRefusal, describeReturnLocation } from '@/lib/custody-text';
import { capitalizeText } from '@/lib/text';
import { isToolMissing } from '@/lib/tool-state';

function describeResult(tool: Tool, { payload }: CheckInInput): string {
  if (isToolMissing(tool)) return 'Marked as missing';
  if (tool.status === 'needs_repair') return 'Marked Needs repair';
  if (payload.ticket) return 'Problem reported';
  return capitalizeText(describeReturnLocation(tool) ?? '');
}

/** Runs the check-in sheet. If the loan has ended meanwhile, a fault is sent as a problem report. */
export function useCheckInSheet(cachedTool: Tool) {
  const { user, isAdmin } = useSession();
  const { presence } = useLocalSearchParams<{ presence?: string }>();
  // Fixed when the sheet opens, so that a draft can never end a loan that began after it.
  const [holderId] = useState(cachedTool.holder_id ?? user.id);
  const isForced = isAdmin && holderId !== user.id;
  const draft = useCheckInDraft({
    toolId: cachedTool.id,
    isForced,
    defaultCondition: null,
    defaultPresence: presence === 'back' ? 'back' : 'missing',
  });
  const { submitAndClose, ...sheet } = useActionSheet(cachedTool, !draft.isEmpty);
  const refusal = describeCheckInRefusal(sheet.tool, isForced ? holderId : user.id);

  function submitInput(input: CheckInInput) {
    const { toolId, payload, returnPhotoUris = [], ticketPhotoUris = [] } = input;
    if (refusal && payload.ticket) {
      const photoUris = [...ticketPhotoUris, ...returnPhotoUris].slice(0, MAX_PHOTO_COUNT);
      return submitAndClose(
        { kind: 'report_problem', toolId, payload: payload.ticket, ticketPhotoUris: photoUris },
        describeReport,
      );
    }
    return submitAndClose(input, (returnedTool) => ({
      title: `${returnedTool.name} checked in`,
      message: describeResult(returnedTool, input),
    }));
  }

  return { ...sheet, draft, isForced, refusal, submitInput };
}
