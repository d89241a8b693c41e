import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';
import { Spinner } from './Spinner';
import { Text } from './Text';

export interface Stage {
  label: string;
  status: 'waiting' | 'active' | 'done' | 'failed';
  detail?: string;
}

const INDICATORS: Record<Stage['status'], ReactElement> = {
  waiting: <Icon icon={Circle} tone="secondary" size={24} />,
  active: <Spinner />,
  done: <Icon icon={CircleCheck} tone="accent" size={24} />,
  failed: <Icon icon={CircleX} tone="danger" size={24} />,
};

const LABEL_TONES = {
  waiting: 'secondary',
  active: 'primary',
  done: 'primary',
  failed: 'danger',
} as const;

export function StageList({ stages }: { stages: Stage[] }): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  return (
    <Card role="list" style={styles.list}>
      {stages.map(({ label, status, detail }) => (
        <Row
          key={label}
          accessible
          role="listitem"
          aria-label={`${label}: ${t(`components.stageStatus.${status}`)}`}
          accessibilityHint={detail}
          gap="md"
        >
          <View style={styles.indicator}>{INDICATORS[status]}</View>
          <Row
            isSpread={!isLargeText}
            style={[styles.texts, isLargeText && styles.stacked]}
          >
            <Text variant="bodyStrong" tone={LABEL_TONES[status]}>
              {label}
            </Text>
            {detail !== undefined && (
              <Text variant="caption" tone="secondary">
                {detail}
              </Text>
            )}
          </Row>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  indicator: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flex: 1 },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
});
