import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StepProgress } from '../../components/StepProgress';
import { spacing } from '../../theme/tokens';
import { TaskHeader } from '../shared/TaskHeader';

const STEP_COUNT = 3;

interface SetupHeaderProps {
  title: string;
  step: 1 | 2 | 3;
}

export function SetupHeader({ title, step }: SetupHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TaskHeader
        title={title}
        subtitle={t('components.step', { step, stepCount: STEP_COUNT })}
        articleId={step === 1 ? 'addStation' : 'wifi'}
      />
      <View style={styles.progress}>
        <StepProgress step={step} stepCount={STEP_COUNT} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
