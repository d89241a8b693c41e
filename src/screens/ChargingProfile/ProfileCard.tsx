import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { RadioIndicator } from '../../components/RadioIndicator';
import { RangeBar } from '../../components/RangeBar';
import { Row } from '../../components/Row';
import { SpringPressable } from '../../components/SpringPressable';
import { Text } from '../../components/Text';
import type { ProfileCommand } from '../../networking/generated/server';
import { spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { formatProfileRange } from '../shared/profileModel';

type ProfileCardProps = PropsWithChildren<{
  profile: ProfileCommand;
  isSelected: boolean;
  /** The station reports this profile. */
  isInUse: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}>;

/** `children` are controls; they stay outside the radio so that screen readers can reach them. */
export function ProfileCard({
  profile,
  isSelected,
  isInUse,
  isDisabled,
  onSelect,
  children,
}: ProfileCardProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const tone = isDisabled ? 'secondary' : 'accent';
  const name = t(`chargingProfile.names.${profile.id}`);
  const range = formatProfileRange(profile, t);
  const description = t(`chargingProfile.descriptions.${profile.id}`);
  const inUse = isInUse && t('chargingProfile.inUse');
  return (
    <Card isSelected={isSelected && !isDisabled} style={styles.card}>
      <SpringPressable
        role="radio"
        aria-label={[name, range, description, inUse]
          .filter(Boolean)
          .join(', ')}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={onSelect}
        style={styles.radio}
      >
        <Row>
          <View style={styles.texts}>
            <Row style={styles.heading}>
              <Text
                variant={isLargeText ? 'bodyStrong' : 'subheading'}
                tone={isDisabled ? 'secondary' : 'primary'}
              >
                {name}
              </Text>
              <Text variant="caption" tone="secondary">
                {range}
              </Text>
              {inUse && <Badge label={inUse} tone={tone} />}
            </Row>
            <Text variant="caption" tone="secondary">
              {description}
            </Text>
          </View>
          <RadioIndicator isSelected={isSelected} tone={tone} />
        </Row>
        <RangeBar
          startPercent={profile.minDischargePct}
          endPercent={profile.maxChargePct}
          tone={tone}
        />
      </SpringPressable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  radio: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  heading: { flexWrap: 'wrap' },
});
