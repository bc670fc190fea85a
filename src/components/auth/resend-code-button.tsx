import { useEffect, useState } from 'react';

import { Button } from '@/components/ui/button';

/** A new code replaces the old one, so an early resend would invalidate a code still in transit. */
const RESEND_DELAY_SECONDS = 30;

interface ResendCodeButtonProps {
  onPress: () => void;
  isLoading: boolean;
}

/** Counts down from when it mounts, then lets the user ask for a new code. */
export function ResendCodeButton({ onPress, isLoading }: ResendCodeButtonProps) {
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    // Timers pause while the user is in the mail app, so each tick reads the clock.
    const deadline = Date.now() + RESEND_DELAY_SECONDS * 1000;
    const timer = setInterval(() => {
      setRemainingSeconds(Math.max(0, Math.round((deadline - Date.now()) / 1000)));
    }, 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <Button
      label={remainingSeconds > 0 ? `Resend in ${remainingSeconds} s` : 'Resend code'}
      variant="plain"
      size="regular"
      isDisabled={remainingSeconds > 0}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}
