import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Reading } from '../../components/Reading';
import { Text } from '../../components/Text';
import { formatTimeZone } from '../../domain/timeZones';
import { useFormatter } from '../../hooks/useFormatter';
import { useNativeServices } from '../../native/NativeServicesContext';
import type { History } from '../../networking/generated/server';
import { spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { BarList } from './BarList';
import { ChartCard } from './ChartCard';
import { createBars, formatEnergy } from './historyModel';
import { includesToday } from './historyPeriod';

export function PeriodFigures({ history }: { history: History }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { device } = useNativeServices();
  const { isSingleColumn } = useLayout();
  const bars = useMemo(
    () => createBars(history, Date.now(), formatter, t),
    [history, formatter, t],
  );

  function renderTotal(
    label: string,
    wh: number,
    tone: 'accent' | 'info',
  ): ReactElement {
    const { value, unit, spoken } = formatEnergy(wh, formatter);
    return (
      <Card tint={tone} style={!isSingleColumn && styles.total}>
        <Reading
          label={label}
          dotTone={tone}
          value={value}
          unit={unit}
          spoken={spoken}
          size="large"
        />
      </Card>
    );
  }

  if (history.buckets.length === 0) {
    const key = includesToday(history) ? 'empty' : 'emptyPast';
    return (
      <EmptyState
        illustration="noHistory"
        title={t(`history.${key}.title`)}
        message={t(`history.${key}.message`)}
      />
    );
  }
  return (
    <>
      <View style={[styles.totals, !isSingleColumn && styles.row]}>
        {renderTotal(t('history.energyIn'), history.totalWhIn, 'accent')}
        {renderTotal(t('history.energyOut'), history.totalWhOut, 'info')}
      </View>
      <ChartCard bars={bars} period={history.period} />
      <BarList bars={bars} />
      {history.timeZone !== device.getTimeZone() && (
        <Text variant="caption" tone="secondary" align="center">
          {t('history.timeZone', {
            timeZone: formatTimeZone(history.timeZone),
          })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  totals: { gap: spacing.md },
  row: { flexDirection: 'row' },
  total: { flex: 1 },
});
