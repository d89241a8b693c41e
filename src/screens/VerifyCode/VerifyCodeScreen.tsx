import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { FieldMessage } from '../../components/FieldMessage';
import { Illustration } from '../../components/illustrations/Illustration';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { hasErrorCode } from '../../domain/ApiError';
import { CODE_LENGTH } from '../../domain/signIn';
import { useFormatter } from '../../hooks/useFormatter';
import { useVerifyCode } from '../../hooks/useSignIn';
import type { ScreenProps } from '../../routes/params';
import { spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { TaskHeader } from '../shared/TaskHeader';
import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';

export function VerifyCodeScreen({
  route,
}: ScreenProps<'VerifyCode'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isSingleColumn } = useLayout();
  const verifyCode = useVerifyCode();
  const [code, setCode] = useState('');

  function submitCode(completeCode: string): void {
    verifyCode.mutate(
      { email, code: completeCode },
      {
        // After any other failure the code may still be valid, so it stays for another try.
        onError: error => hasErrorCode(error, 'code_invalid') && setCode(''),
      },
    );
  }

  function changeCode(nextCode: string): void {
    if (verifyCode.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    verifyCode.reset();
    if (nextCode.length === CODE_LENGTH) {
      submitCode(nextCode);
    }
  }

  return (
    <Screen
      header={<TaskHeader title={t('signIn.checkEmail')} articleId="signIn" />}
    >
      {!isSingleColumn && <Illustration name="mail" width={220} />}
      <View style={styles.recipient}>
        <Text tone="secondary" align="center">
          {t('signIn.codeSent')}
        </Text>
        <Text variant="subheading" align="center">
          {email}
        </Text>
      </View>
      <CodeField
        code={code}
        isInvalid={hasErrorCode(verifyCode.error, 'code_invalid')}
        onChange={changeCode}
      />
      <View style={styles.message}>
        <FieldMessage
          hint={t('signIn.codeHint')}
          error={
            verifyCode.error
              ? formatter.formatError(verifyCode.error)
              : undefined
          }
        />
      </View>
      <Button
        label={t('signIn.verify')}
        isDisabled={code.length < CODE_LENGTH}
        isLoading={verifyCode.isPending}
        onPress={() => submitCode(code)}
      />
      <ResendButton email={email} onResent={() => setCode('')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  recipient: { paddingBottom: spacing.sm },
  message: { alignItems: 'center', paddingBottom: spacing.sm },
});
