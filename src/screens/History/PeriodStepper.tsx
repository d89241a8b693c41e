import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import type { History } from '../../networking/generated/server';
import { spacing } from '../../theme/tokens';
import { formatPeriod, includesToday } from './historyPeriod';

interface PeriodStepperProps {
  history: History;
  /** Another period is loading; `history` is still the one on screen. */
  isLoading: boolean;
  onShift: (offset: number) => void;
}

export function PeriodStepper({
  history,
  isLoading,
  onShift,
}: PeriodStepperProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Row style={styles.stepper}>
      <IconButton
        icon={ChevronLeft}
        label={t(`history.previous.${history.period}`)}
        onPress={() => onShift(-1)}
      />
      <Row style={styles.title}>
        <Text
          role="heading"
          aria-live="polite"
          variant="bodyStrong"
          align="center"
        >
          {formatPeriod(history, formatter, t)}
        </Text>
        {isLoading && <Spinner label={t('components.loading')} />}
      </Row>
      <IconButton
        icon={ChevronRight}
        label={t(`history.next.${history.period}`)}
        isDisabled={includesToday(history) && !isLoading}
        onPress={() => onShift(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { marginVertical: -spacing.xs },
  title: { flex: 1, justifyContent: 'center' },
});
