import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { showToast } from '../../components/showToast';
import { useFormatter } from '../../hooks/useFormatter';
import { useLiveState } from '../../hooks/useLiveState';
import { useRequestCode } from '../../hooks/useSignIn';

const RESEND_DELAY_SECONDS = 30;

interface ResendButtonProps {
  email: string;
  onResent: () => void;
}

/** Counts down on the clock, so that time spent in the mail app counts too. */
export function ResendButton({
  email,
  onResent,
}: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const requestCode = useRequestCode();
  const [sentAt, setSentAt] = useState(Date.now);
  const remainingSeconds = useLiveState(({ now }) => {
    const elapsedSeconds = Math.floor(Math.max(0, now - sentAt) / 1000);
    return Math.max(0, RESEND_DELAY_SECONDS - elapsedSeconds);
  });

  function resendCode(): void {
    requestCode.mutate(
      { email },
      {
        onSuccess: () => {
          setSentAt(Date.now());
          showToast(t('signIn.resent'), 'success');
          onResent();
        },
        onError: error => showToast(formatter.formatError(error), 'error'),
      },
    );
  }

  const isWaiting = remainingSeconds > 0;
  return (
    <Button
      variant="text"
      label={
        isWaiting
          ? t('signIn.resendIn', { seconds: remainingSeconds })
          : t('signIn.resend')
      }
      isDisabled={isWaiting}
      isLoading={requestCode.isPending}
      onPress={resendCode}
    />
  );
}
