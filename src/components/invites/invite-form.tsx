import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ChoiceGroup } from '@/components/forms/choice-group';
import { Field } from '@/components/forms/field';
import { FormTextField } from '@/components/forms/form-text-field';
import { useInviteForm, type InviteFormOptions } from '@/components/invites/use-invite-form';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ScreenBody, ScreenFooter } from '@/components/ui/screen';
import { ROLES } from '@/components/users/appearance';
import { formatCount } from '@/lib/text';

/** Says what was read from the text, so that a wrong reading shows before anything is sent. */
function describeAddresses(addresses: readonly string[]): string {
  if (addresses.length === 0) return 'Type one, or paste a list from an email or a spreadsheet.';
  if (addresses.length === 1) return `The invite goes to ${addresses[0]}`;
  return `${formatCount(addresses.length, 'address', 'addresses')} found`;
}

export function InviteForm(options: InviteFormOptions) {
  const { control, addresses, submitForm, isSending, errorMessage } = useInviteForm(options);
  const { field: roleField } = useController({ control, name: 'role' });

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
        <Field label="Role">
          <ChoiceGroup
            label="Role"
            choices={Object.values(ROLES)}
            value={roleField.value}
            onChange={roleField.onChange}
          />
        </Field>
      </ScreenBody>
      <ScreenFooter>
        <ErrorBanner message={errorMessage} />
        <Button
          label={addresses.length > 1 ? `Send ${addresses.length} invites` : 'Send invite'}
          icon="paper-plane"
          isLoading={isSending}
          onPress={submitForm}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  emails: { minHeight: 120 },
});
