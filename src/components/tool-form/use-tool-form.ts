import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { getErrorBody, getErrorMessage } from '@/api/errors';
import type { Tool } from '@/api/generated';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { goBack } from '@/components/nav/go-back';
import { useLabelMoveDialog } from '@/components/tools/use-label-move-dialog';
import { showToast } from '@/components/ui/toast';
import { useCreateTool, useUpdateTool } from '@/hooks/use-tool-writes';
import { joinDetails } from '@/lib/text';
import {
  pickChangedFields,
  toolFormSchema,
  type ToolDraft,
  type ToolFormValues,
} from '@/lib/tool-form';

export type ToolFormControl = Control<ToolFormValues, unknown, ToolDraft>;

function getFieldErrors(error: unknown): Record<string, string> {
  const body = getErrorBody(error);
  if (body?.code === 'asset_tag_in_use') return { asset_tag: body.message };
  if (body?.code === 'photo_unavailable') return { photo_key: body.message };
  return body?.fields ?? {};
}

/** The returned function resolves to null if the user declines to move the label. */
function useSaveDraft(tool: Tool | undefined): (draft: ToolDraft) => Promise<Tool | null> {
  const confirmLabelMove = useLabelMoveDialog();
  const createTool = useCreateTool(confirmLabelMove);
  const updateTool = useUpdateTool(confirmLabelMove);
  return async (draft) => {
    if (!tool) return createTool.mutateAsync(draft);
    const fields = pickChangedFields(draft.fields, tool);
    if (Object.keys(fields).length === 0 && draft.photoUri === null) return tool;
    return updateTool.mutateAsync({ ...draft, fields, toolId: tool.id });
  };
}

/** Edits `tool`, or adds one if it is undefined. Fields that are not edited follow `values`. */
export function useToolForm(values: ToolFormValues, tool: Tool | undefined) {
  const saveDraft = useSaveDraft(tool);
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(toolFormSchema),
    values,
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true },
  });
  const { dirtyFields, errors } = useFormState({ control });
  const { releaseGuard } = useDiscardGuard(Object.values(dirtyFields).some(Boolean));

  function showError(error: unknown) {
    const fieldErrors = getFieldErrors(error);
    const names = toolFormSchema.in.keyof().options.filter((name) => fieldErrors[name]);
    names.forEach((name, index) =>
      setError(name, { message: fieldErrors[name] }, { shouldFocus: index === 0 }),
    );
    if (names.length > 0) return;
    // The banner makes the footer too tall to share a small screen with the keyboard.
    Keyboard.dismiss();
    setError('root', { message: getErrorMessage(error) });
  }

  function closeForm() {
    releaseGuard();
    goBack();
  }

  function submitForm(onSaved: (savedTool: Tool) => void = closeForm): Promise<void> {
    return handleSubmit(async (draft) => {
      const savedTool = await saveDraft(draft).catch(showError);
      if (!savedTool) return;
      showToast({
        kind: 'success',
        title: `${savedTool.name} ${tool ? 'saved' : 'added'}`,
        message: joinDetails(savedTool.asset_tag, !savedTool.qr_value && 'no label yet'),
      });
      onSaved(savedTool);
    })();
  }

  return { control, setFocus, submitForm, errorMessage: errors.root?.message };
}
