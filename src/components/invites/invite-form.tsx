import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { getErrorBody, getErrorMessage } from '@/api/errors';
import type { ErrorCode, Invite, InviteResult, Role } from '@/api/generated';
import { ChoiceGroup } from '@/components/forms/choice-group';
import { FormTextField } from '@/components/forms/form-text-field';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { goBack } from '@/components/nav/go-back';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ScreenBody, ScreenFooter } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { showToast } from '@/components/ui/toast';
import { ROLES } from '@/components/users/appearance';
import { MAX_INVITE_COUNT, MAX_LENGTH } from '@/constants/limits';
import { useCreateInvite, useCreateInviteBatch } from '@/hooks/use-invites';
import { parseEmailList } from '@/lib/email-list';
import { formatCount } from '@/lib/text';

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

/** Says what was read from the text, so that a wrong reading shows before anything is sent. */
function describeAddresses(addresses: readonly string[]): string {
  if (addresses.length === 0) return 'Type one, or paste a list from an email or a spreadsheet.';
  if (addresses.length === 1) return `The invite goes to ${addresses[0]}`;
  return `${formatCount(addresses.length, 'address', 'addresses')} found`;
}

interface InviteFormProps {
  defaultValues: InviteFormValues;
  onBatchSent: (results: InviteResult[], role: Role) => void;
}

/** Invites one address and closes the route, or invites several and calls `onBatchSent`. */
export function InviteForm({ defaultValues, onBatchSent }: InviteFormProps) {
  const createInvite = useCreateInvite();
  const createBatch = useCreateInviteBatch();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues,
  });
  const { field: roleField } = useController({ control, name: 'role' });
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

  return (
    <>
      <ScreenBody>
        <FormTextField
          control={control}
          name="emails"
          label="Email addresses"
          placeholder="luis@example.com"
          hint={describeAddresses(addresses)}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          autoFocus
          multiline
          style={styles.emails}
        />
        <Section title="Role">
          <ChoiceGroup
            label="Role"
            choices={Object.values(ROLES)}
            value={roleField.value}
            onChange={roleField.onChange}
          />
        </Section>
      </ScreenBody>
      <ScreenFooter>
        <ErrorBanner message={formState.errors.root?.message} />
        <Button
          label={addresses.length > 1 ? `Send ${addresses.length} invites` : 'Send invite'}
          icon="paper-plane"
          isLoading={createInvite.isPending || createBatch.isPending}
          onPress={submitForm}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  emails: { minHeight: 120 },
});
