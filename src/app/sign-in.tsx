import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage } from '@/api/errors';
import { AuthScreen } from '@/components/auth/auth-screen';
import { FormTextField } from '@/components/forms/form-text-field';
import { Banner, ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { MAX_LENGTH } from '@/constants/limits';
import { useAuthState, useRequestCode } from '@/hooks/use-auth';
import { emailSchema } from '@/lib/account-fields';

const formSchema = z.object({ email: emailSchema });

function openCodeScreen(email: string): void {
  // useLocalSearchParams decodes a second time, which would turn `%41` in an address into `A`.
  router.navigate({ pathname: '/verify-code', params: { email: encodeURIComponent(email) } });
}

export default function SignInScreen() {
  const { email: previousEmail, signOutReason } = useAuthState();
  const requestCode = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: previousEmail ?? '' },
  });

  const submitForm = handleSubmit((values) =>
    requestCode.mutate(values, { onSuccess: () => openCodeScreen(values.email) }),
  );

  return (
    <AuthScreen title="Sign in" message="We'll email you a 6-digit code. No password.">
      {signOutReason !== null && (
        <Banner tone="amber" icon="log-out-outline" title={signOutReason} />
      )}
      <FormTextField
        control={control}
        name="email"
        label="Work email"
        icon="mail-outline"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        maxLength={MAX_LENGTH.email}
        onSubmitEditing={() => submitForm()}
      />
      <ErrorBanner message={requestCode.error && getErrorMessage(requestCode.error)} />
      <Button label="Send code" onPress={submitForm} isLoading={requestCode.isPending} />
    </AuthScreen>
  );
}
