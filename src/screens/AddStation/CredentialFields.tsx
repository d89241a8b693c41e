import { type ReactElement, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { FieldMessage } from '../../components/FieldMessage';
import { TextField } from '../../components/TextField';
import type { WifiCredentials, WifiCredentialsError } from '../../domain/wifi';
import { spacing } from '../../theme/tokens';
import type { WifiForm } from './useWifiForm';

/** The keyboard must not change an SSID or a password. */
const VERBATIM_INPUT = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
} as const;

interface CredentialFieldsProps {
  form: WifiForm;
  selection: Pick<WifiCredentials, 'secured' | 'hidden'>;
  onSubmit: () => void;
}

export function CredentialFields({
  form,
  selection: { secured, hidden },
  onSubmit,
}: CredentialFieldsProps): ReactElement {
  const { t } = useTranslation();
  const passwordInput = useRef<TextInput>(null);
  const ssid = useController({ control: form.control, name: 'ssid' });
  const password = useController({ control: form.control, name: 'password' });

  function getErrorText({
    fieldState,
    formState,
  }: typeof ssid | typeof password): string | undefined {
    const error = fieldState.error?.message as WifiCredentialsError | undefined;
    // A password that is still being typed is not wrong yet; its hint already gives the length.
    const isIncomplete =
      error === 'passwordTooShort' &&
      !fieldState.isTouched &&
      !formState.isSubmitted;
    return error && !isIncomplete
      ? t(`addStation.wifi.errors.${error}`)
      : undefined;
  }

  return (
    <View style={styles.fields}>
      {hidden && (
        <TextField
          {...VERBATIM_INPUT}
          autoFocus
          label={t('addStation.wifi.ssid')}
          error={getErrorText(ssid)}
          value={ssid.field.value}
          onChangeText={ssid.field.onChange}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordInput.current?.focus()}
        />
      )}
      {secured || hidden ? (
        <TextField
          {...VERBATIM_INPUT}
          ref={passwordInput}
          isPassword
          autoFocus={!hidden}
          // The default iOS keyboard replaces quotes and dashes while the password is visible.
          keyboardType="ascii-capable"
          label={t('addStation.wifi.password')}
          hint={t(
            hidden
              ? 'addStation.wifi.hiddenPasswordHint'
              : 'addStation.wifi.passwordHint',
          )}
          error={getErrorText(password)}
          value={password.field.value}
          onChangeText={password.field.onChange}
          onBlur={password.field.onBlur}
          returnKeyType="go"
          onSubmitEditing={onSubmit}
        />
      ) : (
        <FieldMessage hint={t('addStation.wifi.openHint')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, paddingBottom: spacing.lg },
});
