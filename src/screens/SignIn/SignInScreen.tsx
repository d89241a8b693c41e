import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { Logo } from '../../components/illustrations/Logo';
import { StationIllustration } from '../../components/illustrations/StationIllustration';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useWasSessionRevoked } from '../../hooks/useUser';
import type { ScreenProps } from '../../routes/params';
import { spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { EmailForm } from './EmailForm';
import { Glow } from './Glow';

export function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { isSingleColumn } = useLayout();
  const wasRevoked = useWasSessionRevoked();
  return (
    <Screen backdrop={<Glow />}>
      <View style={styles.help}>
        <ScreenHeader
          onHelp={() =>
            navigation.navigate('HelpArticle', { articleId: 'signIn' })
          }
        />
      </View>
      <View style={styles.brand}>
        <StationIllustration width={isSingleColumn ? 104 : 188} />
        <View style={styles.words}>
          <Row style={styles.wordmark}>
            <Logo size={isSingleColumn ? 26 : 34} />
            <Text
              role="heading"
              variant={isSingleColumn ? 'title' : 'headline'}
              align="center"
            >
              {t('common.appName')}
            </Text>
          </Row>
          <Text tone="secondary" align="center">
            {t('signIn.tagline')}
          </Text>
        </View>
      </View>
      {wasRevoked && (
        <Banner
          tone="warning"
          title={t('signIn.revokedTitle')}
          message={t('signIn.revokedMessage')}
        />
      )}
      <EmailForm
        onCodeSent={email => navigation.navigate('VerifyCode', { email })}
      />
      <Row gap="md">
        <Divider style={styles.rule} />
        <Text variant="caption" tone="secondary" align="center">
          {t('signIn.noAccount')}
        </Text>
        <Divider style={styles.rule} />
      </Row>
      <Button
        variant="secondary"
        icon={Wifi}
        label={t('common.useDirectConnect')}
        onPress={() => navigation.navigate('DirectConnect')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  help: { position: 'absolute', top: 0, right: 0, zIndex: 1 },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingTop: spacing.sm,
  },
  words: { maxWidth: 288, gap: spacing.xs },
  wordmark: { justifyContent: 'center', flexWrap: 'wrap' },
  rule: { flex: 1 },
});
