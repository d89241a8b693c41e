import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radius } from '../theme/tokens';
import { Row } from './Row';

interface StepProgressProps {
  /** The current step, counted from 1. */
  step: number;
  stepCount: number;
}

export function StepProgress({
  step,
  stepCount,
}: StepProgressProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('components.step', { step, stepCount })}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index < step && styles.reached]}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radius.full,
    backgroundColor: colors.track,
  },
  reached: { backgroundColor: colors.graphic.accent },
}));
