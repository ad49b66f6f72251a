import { authApi } from '@dental-shifts/domain/auth/api';
import { CODE_LIFETIME_MINUTES, CODE_RESEND_DELAY_SECONDS } from '@dental-shifts/domain/auth/credentials';
import { SECOND_MS } from '@dental-shifts/domain/duration';
import { useEffect, useState, type ReactNode } from 'react';
import { useCommand } from '../../core/use-command';
import { Button } from '../../ui/button';
import { TextField, type TextFieldProps } from '../../ui/form/text-field';

export function CodeField<Values>(props: Pick<TextFieldProps<Values>, 'form' | 'name'>): ReactNode {
  return (
    <TextField
      label="6-digit code"
      hint={`It works for ${CODE_LIFETIME_MINUTES} minutes.`}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      {...props}
    />
  );
}

/** Reads the time at each tick, because timers stop while the user is in their mail app. */
function useResendCountdown(): [remainingSeconds: number, restart: () => void] {
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  const elapsedSeconds = Math.max(0, Math.floor((nowMs - sentAtMs) / SECOND_MS));
  return [CODE_RESEND_DELAY_SECONDS - elapsedSeconds, () => setSentAtMs(Date.now())];
}

export function ResendCodeButton({ challengeId, onResent }: { challengeId: string; onResent: () => void }): ReactNode {
  const [remainingSeconds, restartCountdown] = useResendCountdown();
  const resend = useCommand(authApi.resendCode, {
    successMessage: 'We sent a new code',
    onSuccess() {
      restartCountdown();
      onResent();
    },
  });
  return (
    <Button
      variant="secondary"
      label={remainingSeconds > 0 ? `Resend code in ${remainingSeconds} s` : 'Resend code'}
      command={resend}
      onPress={() => resend.run({ challengeId })}
    />
  );
}
