import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { useHistory } from '../../hooks/useHistory';
import { useServerProblem } from '../../hooks/useServerProblem';
import type {
  GetHistoryParams,
  Station,
} from '../../networking/generated/server';
import { ConnectionBanner } from '../shared/ConnectionBanner';
import { LoadFailure } from '../shared/LoadFailure';
import { ExportButton } from './ExportButton';
import { shiftPeriod } from './historyPeriod';
import { PeriodFigures } from './PeriodFigures';
import { PeriodStepper } from './PeriodStepper';

const PERIODS = ['day', 'week', 'month'] as const;

interface HistoryBrowserProps {
  station: Station;
  header: ReactElement;
}

/** The History screen of an eligible station. */
export function HistoryBrowser({
  station,
  header,
}: HistoryBrowserProps): ReactElement {
  const { t } = useTranslation();
  const hasServerProblem = useServerProblem() !== null;
  const [params, setParams] = useState<GetHistoryParams>({ period: 'day' });
  const query = useHistory(station.id, params);
  const { data: history } = query;

  return (
    <Screen
      header={header}
      footer={
        history?.buckets.length ? (
          <ExportButton station={station} history={history} />
        ) : null
      }
    >
      {history && <ConnectionBanner />}
      {query.isRefetchError && !hasServerProblem && (
        <Banner
          tone="warning"
          title={t('history.refreshFailed')}
          actions={[
            {
              label: t('components.retry'),
              onPress: () => void query.refetch(),
              isLoading: query.isFetching,
            },
          ]}
        />
      )}
      <SegmentedTabs
        label={t('history.period')}
        options={PERIODS.map(value => ({
          value,
          label: t(`history.periods.${value}`),
        }))}
        value={params.period}
        onValueChange={period => setParams({ ...params, period })}
      />
      {history && (
        <>
          <PeriodStepper
            history={history}
            isLoading={query.isPlaceholderData}
            onShift={offset =>
              setParams(shiftPeriod(params, history.today, offset))
            }
          />
          <PeriodFigures history={history} />
        </>
      )}
      {query.isPending && <HistorySkeleton />}
      {query.isLoadingError && (
        <LoadFailure title={t('history.loadFailed')} query={query} />
      )}
    </Screen>
  );
}

function HistorySkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={40} shape="full" />
      <Row gap="md">
        <Skeleton height={92} />
        <Skeleton height={92} />
      </Row>
      <Skeleton height={350} />
    </SkeletonGroup>
  );
}
