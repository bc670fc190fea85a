import { Redirect, useLocalSearchParams, router } from 'expo-router';
import { useState } from 'react';

import { getErrorMessage, hasErrorCode } from '@/api/errors';
import { AuthScreen } from '@/components/auth/auth-screen';
import { CodeField } from '@/components/auth/code-field';
import { ResendCodeButton } from '@/components/auth/resend-code-button';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { SIGN_IN_CODE_LENGTH } from '@/constants/limits';
import { useRequestCode, useVerifyCode } from '@/hooks/use-auth';

function changeEmail(): void {
  router.dismissTo('/sign-in');
}

export default function VerifyCodeScreen() {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);
  const requestCode = useRequestCode();
  const verifyCode = useVerifyCode();
  const error = verifyCode.error ?? requestCode.error;

  function submitCode(digits: string) {
    verifyCode.mutate(
      { email, code: digits },
      { onError: (error) => hasErrorCode(error, 'invalid_code') && setCode('') },
    );
  }

  function changeCode(digits: string) {
    if (verifyCode.isPending || digits === code) return;
    setCode(digits);
    if (digits.length === SIGN_IN_CODE_LENGTH) submitCode(digits);
  }

  function resendCode() {
    verifyCode.reset();
    setCode('');
    requestCode.mutate({ email }, { onSuccess: () => setResendCount(resendCount + 1) });
  }

  if (!email) return <Redirect href="/sign-in" />;

  if (hasErrorCode(error, 'invite_required')) {
    return (
      <AuthScreen
        title="Ask your administrator for an invite"
        message={`${email} isn't on the team yet. Once it's invited, sign in again.`}
      >
        <Button label="Back to sign-in" onPress={changeEmail} />
      </AuthScreen>
    );
  }

  if (hasErrorCode(error, 'user_deactivated')) {
    return (
      <AuthScreen title="Can't sign in" message={getErrorMessage(error)}>
        <Button label="Back to sign-in" onPress={changeEmail} />
      </AuthScreen>
    );
  }

  return (
    <AuthScreen
      title="Check your email"
      message={`We sent ${resendCount > 0 ? 'a new' : 'a'} code to ${email}. It works for 10 minutes.`}
    >
      <CodeField value={code} onChange={changeCode} />
      <ErrorBanner message={error && getErrorMessage(error)} />
      <Button
        label="Sign in"
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        isLoading={verifyCode.isPending}
        onPress={() => submitCode(code)}
      />
      <ButtonRow>
        <Button label="Change email" variant="plain" size="regular" onPress={changeEmail} />
        <ResendCodeButton
          key={resendCount}
          isLoading={requestCode.isPending}
          onPress={resendCode}
        />
      </ButtonRow>
    </AuthScreen>
  );
}
