import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { ListGroup } from '../../components/ListGroup';
import { Row } from '../../components/Row';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { hasErrorCode } from '../../domain/ApiError';
import type { WifiNetwork } from '../../networking/generated/station';

const SKELETON_NAME_WIDTHS = [120, 88, 148];

/** The loading, failed and empty states of a scan. Networks of an earlier scan stay listed below it. */
export function ScanStatus({
  scan,
}: {
  scan: UseQueryResult<WifiNetwork[]>;
}): ReactElement | null {
  const { t } = useTranslation();
  if (scan.isPending) {
    return (
      <SkeletonGroup>
        <ListGroup>
          {SKELETON_NAME_WIDTHS.map(width => (
            <Row key={width} gap="md" style={styles.row}>
              <Skeleton height={24} width={24} shape="full" />
              <Skeleton height={14} width={width} />
            </Row>
          ))}
        </ListGroup>
      </SkeletonGroup>
    );
  }
  if (scan.isError) {
    const cause = hasErrorCode(scan.error, 'network_unreachable', 'timeout')
      ? 'station_unreachable'
      : 'response_invalid';
    return (
      <Banner
        tone="warning"
        title={t('addStation.wifi.scanFailed')}
        message={t(`addStation.failure.causes.${cause}`)}
        actions={[
          {
            label: t('components.retry'),
            isLoading: scan.isFetching,
            onPress: () => void scan.refetch(),
          },
        ]}
      />
    );
  }
  return scan.data.length === 0 ? (
    <Banner
      title={t('addStation.wifi.noNetworks')}
      message={t('addStation.wifi.noNetworksMessage')}
    />
  ) : null;
}

const styles = StyleSheet.create({ row: { height: 56 } });
