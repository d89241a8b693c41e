import { yupResolver } from '@hookform/resolvers/yup';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { hasErrorCode } from '../../domain/ApiError';
import { emailFormSchema } from '../../domain/signIn';
import { useFormatter } from '../../hooks/useFormatter';
import { useRequestCode } from '../../hooks/useSignIn';

export function EmailForm({
  onCodeSent,
}: {
  onCodeSent: (email: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const requestCode = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(emailFormSchema),
    defaultValues: { email: '' },
  });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'email' });

  const submitForm = handleSubmit(({ email }) => {
    if (!requestCode.isPending) {
      requestCode.mutate({ email }, { onSuccess: () => onCodeSent(email) });
    }
  });

  function getErrorMessage(): string | undefined {
    if (
      fieldState.error ||
      hasErrorCode(requestCode.error, 'validation_failed')
    ) {
      return t(value.trim() ? 'signIn.emailInvalid' : 'signIn.emailRequired');
    }
    return requestCode.error
      ? formatter.formatError(requestCode.error)
      : undefined;
  }

  function changeEmail(email: string): void {
    onChange(email);
    if (requestCode.isError) {
      requestCode.reset();
    }
  }

  return (
    <>
      <TextField
        ref={ref}
        label={t('signIn.email')}
        placeholder={t('signIn.emailPlaceholder')}
        hint={t('signIn.emailHint')}
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={value}
        error={getErrorMessage()}
        onChangeText={changeEmail}
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label={t('signIn.requestCode')}
        isLoading={requestCode.isPending}
        onPress={() => void submitForm()}
      />
    </>
  );
}
