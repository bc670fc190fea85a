import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage } from '@/api/errors';
import { AuthScreen } from '@/components/auth/auth-screen';
import { DisplayNameField } from '@/components/auth/display-name-field';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useSignOut, useUpdateProfile } from '@/hooks/use-auth';
import { useSession } from '@/hooks/use-session';
import { displayNameSchema } from '@/lib/account-fields';

const formSchema = z.object({ display_name: displayNameSchema });

export default function WelcomeScreen() {
  const { user, organisation } = useSession();
  const updateProfile = useUpdateProfile();
  const signOut = useSignOut();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { display_name: user.display_name },
  });

  const submitForm = handleSubmit((values) => updateProfile.mutate(values));

  return (
    <AuthScreen
      title="Welcome aboard"
      message={`Your crew at ${organisation.name} will see this name on the tools you hold.`}
    >
      <DisplayNameField
        control={control}
        name="display_name"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorBanner message={updateProfile.error && getErrorMessage(updateProfile.error)} />
      <Button label="Continue" onPress={submitForm} isLoading={updateProfile.isPending} />
      <Button label="Use another email" variant="plain" size="regular" onPress={signOut.mutate} />
    </AuthScreen>
  );
}
