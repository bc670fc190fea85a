import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage } from '@/api/errors';
import { AuthScreen } from '@/components/auth/auth-screen';
import { DisplayNameField } from '@/components/auth/display-name-field';
import { FormTextField } from '@/components/forms/form-text-field';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { MAX_LENGTH } from '@/constants/limits';
import { useAuthState, useCreateOrganisation, useSignOut } from '@/hooks/use-auth';
import { displayNameSchema, organisationNameSchema } from '@/lib/account-fields';
import { getDeviceTimeZone } from '@/lib/dates';
import { suggestDisplayName } from '@/lib/text';
import { findTimeZone } from '@/lib/time-zones';

const formSchema = z.object({ name: organisationNameSchema, display_name: displayNameSchema });

export default function CreateOrganisationScreen() {
  const { email } = useAuthState();
  const createOrganisation = useCreateOrganisation();
  const signOut = useSignOut();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '', display_name: suggestDisplayName(email ?? '') },
  });

  const submitForm = handleSubmit((values) =>
    // A phone can report a name that the server refuses, such as "GMT+05:30".
    createOrganisation.mutate({ ...values, time_zone: findTimeZone(getDeviceTimeZone())?.name }),
  );

  return (
    <AuthScreen
      title="Set up your organisation"
      message="You'll be its administrator, and can invite your crew next."
    >
      <FormTextField
        control={control}
        name="name"
        label="Organisation name"
        icon="business-outline"
        autoComplete="organization"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        maxLength={MAX_LENGTH.organisationName}
        onSubmitEditing={() => setFocus('display_name')}
      />
      <DisplayNameField
        control={control}
        name="display_name"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorBanner
        message={createOrganisation.error && getErrorMessage(createOrganisation.error)}
      />
      <Button
        label="Create organisation"
        onPress={submitForm}
        isLoading={createOrganisation.isPending}
      />
      <Button label="Use another email" variant="plain" size="regular" onPress={signOut.mutate} />
    </AuthScreen>
  );
}
