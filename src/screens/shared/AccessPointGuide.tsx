import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Row } from '../../components/Row';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useNativeServices } from '../../native/NativeServicesContext';
import { spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { NumberedSteps } from './NumberedSteps';
import { PairingIllustration } from './PairingIllustration';
import { useOpenLink } from './useOpenLink';

/** How to join the station's access point, while the app looks for it. `children` reports what answered instead. */
export function AccessPointGuide({
  children,
}: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const { device } = useNativeServices();
  const { isSingleColumn, isLargeText } = useLayout();
  const openLink = useOpenLink();
  return (
    <View style={styles.guide}>
      <PairingIllustration />
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={isSingleColumn ? 'heading' : 'reading'}
          align="center"
        >
          {t('directConnect.guide.title')}
        </Text>
        <Row style={[styles.status, isLargeText && styles.stacked]}>
          <Spinner />
          <Text tone="secondary" align="center">
            {t('directConnect.guide.searching')}
          </Text>
        </Row>
      </View>
      {children}
      <NumberedSteps
        steps={[
          t('directConnect.guide.switchOn'),
          t(`directConnect.guide.join.${device.platform}`),
          t('directConnect.guide.return'),
        ]}
      />
      {/* A denied permission cannot be told from the wrong network, so both remedies show. */}
      {device.platform === 'ios' && (
        <Banner
          title={t('directConnect.localNetwork.remedyTitle')}
          message={t('directConnect.localNetwork.remedyMessage')}
          onPress={() => openLink(settings => settings.openAppSettings())}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  titles: { gap: spacing.xs },
  status: { alignSelf: 'center' },
  stacked: { flexDirection: 'column', rowGap: spacing.xs },
});
