import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type FieldErrors } from 'react-hook-form';

import type { Condition } from '@/api/generated';
import { useProblemForm } from '@/components/problems/problem-fields';
import { createCheckInSchema, type CheckInValues, type ProblemValues } from '@/lib/field-forms';
import type { ActionInput } from '@/sync/submitter';

export type CheckInInput = ActionInput & { kind: 'check_in' };
export type CheckInDraft = ReturnType<typeof useCheckInDraft>;

interface CheckInDraftOptions {
  toolId: string;
  isForced: boolean;
  defaultCondition: Condition | null;
  defaultPresence?: CheckInValues['presence'];
}

function buildInput(toolId: string, values: CheckInValues, force: boolean): CheckInInput {
  const { photoUris, condition, presence, note } = values;
  const payload =
    photoUris.length > 0
      ? { condition, note, force }
      : { condition: null, note, force, is_back: presence === 'back' };
  return { kind: 'check_in', toolId, payload, returnPhotoUris: photoUris };
}

function addTicket(input: CheckInInput, { photoUris, ...ticket }: ProblemValues): CheckInInput {
  return { ...input, payload: { ...input.payload, ticket }, ticketPhotoUris: photoUris };
}

/** The two steps of a check-in: the return itself and, for a faulty tool, the problem report. */
export function useCheckInDraft({
  toolId,
  isForced,
  defaultCondition,
  defaultPresence = 'back',
}: CheckInDraftOptions) {
  const [isProblemStep, setIsProblemStep] = useState(false);
  const problemForm = useProblemForm();
  const { control, handleSubmit, setValue, reset } = useForm<CheckInValues>({
    resolver: zodResolver(createCheckInSchema(isForced)),
    defaultValues: {
      photoUris: [],
      condition: defaultCondition,
      presence: defaultPresence,
      note: '',
    },
  });
  const [photoUris, condition, note] = useWatch({
    control,
    name: ['photoUris', 'condition', 'note'],
  });
  const recordsCondition = !isForced || photoUris.length > 0;
  const isFaulty = recordsCondition && condition !== null && condition !== 'good';

  function selectCondition(selected: Condition) {
    if (selected === condition) return;
    setValue('condition', selected, { shouldValidate: true });
    problemForm.setValue('severity', selected === 'not_working' ? 'high' : 'medium');
  }

  /** Validates the current step, then opens the problem step or calls `onComplete`. */
  function submitStep(
    onComplete: (input: CheckInInput) => Promise<void>,
    onInvalid?: (errors: FieldErrors<CheckInValues & ProblemValues>) => void,
  ) {
    return handleSubmit((values) => {
      const input = buildInput(toolId, values, isForced);
      if (!isFaulty) return onComplete(input);
      if (!isProblemStep) return setIsProblemStep(true);
      const submitProblem = (problem: ProblemValues) => onComplete(addTicket(input, problem));
      return problemForm.handleSubmit(submitProblem, onInvalid)();
    }, onInvalid)();
  }

  function resetDraft() {
    reset();
    problemForm.reset();
    setIsProblemStep(false);
  }

  return {
    control,
    problemControl: problemForm.control,
    photoUris,
    condition,
    isEmpty: photoUris.length === 0 && note === '' && !problemForm.hasDraft,
    recordsCondition,
    isProblemStep,
    hasNextStep: isFaulty && !isProblemStep,
    setPhotoUris: (uris: string[]) => setValue('photoUris', uris),
    selectCondition,
    leaveProblemStep: () => setIsProblemStep(false),
    submitStep,
    resetDraft,
  };
}
