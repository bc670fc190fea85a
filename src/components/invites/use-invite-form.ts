import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { getErrorBody, getErrorMessage } from '@/api/errors';
import type { ErrorCode, Invite, InviteResult, Role } from '@/api/generated';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { goBack } from '@/components/nav/go-back';
import { showToast } from '@/components/ui/toast';
import { MAX_INVITE_COUNT, MAX_LENGTH } from '@/constants/limits';
import { useCreateInvite, useCreateInviteBatch } from '@/hooks/use-invites';
import { parseEmailList } from '@/lib/email-list';

const formSchema = z.object({
  emails: z
    .string()
    .transform(parseEmailList)
    .refine((emails) => emails.length > 0, 'Enter an email address')
    .refine(
      (emails) => emails.length <= MAX_INVITE_COUNT,
      `Invite up to ${MAX_INVITE_COUNT} people at a time`,
    )
    .refine(
      (emails) => emails.every((email) => email.length <= MAX_LENGTH.email),
      'One line is too long to be an address. Remove it.',
    ),
  role: z.enum(['employee', 'admin']),
});

export type InviteFormValues = z.input<typeof formSchema>;

const ADDRESS_ERROR_CODES: ErrorCode[] = ['validation_failed', 'already_invited', 'already_member'];

export interface InviteFormOptions {
  defaultValues: InviteFormValues;
  onBatchSent: (results: InviteResult[], role: Role) => void;
}

/** Invites one address and closes the route, or invites several and calls `onBatchSent`. */
export function useInviteForm({ defaultValues, onBatchSent }: InviteFormOptions) {
  const createInvite = useCreateInvite();
  const createBatch = useCreateInviteBatch();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues,
  });
  const text = useWatch({ control, name: 'emails' });
  const addresses = parseEmailList(text).filter((entry) => entry.includes('@'));
  const { releaseGuard } = useDiscardGuard(text.trim() !== '');

  function showError(error: Error) {
    const isAboutAddress = ADDRESS_ERROR_CODES.some((code) => code === getErrorBody(error)?.code);
    setError(isAboutAddress ? 'emails' : 'root', { message: getErrorMessage(error) });
  }

  function closeForm({ email }: Invite) {
    showToast({ kind: 'success', title: 'Invite sent', message: email });
    releaseGuard();
    goBack();
  }

  const submitForm = handleSubmit(({ emails, role }) => {
    const [email] = emails;
    if (email && emails.length === 1) {
      createInvite.mutate({ email, role }, { onSuccess: closeForm, onError: showError });
    } else {
      createBatch.mutate(
        { emails, role },
        { onSuccess: ({ results }) => onBatchSent(results, role), onError: showError },
      );
    }
  });

  return {
    control,
    addresses,
    submitForm,
    isSending: createInvite.isPending || createBatch.isPending,
    errorMessage: formState.errors.root?.message,
  };
}
