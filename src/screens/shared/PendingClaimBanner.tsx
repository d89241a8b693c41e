import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { usePendingClaims } from '../../hooks/usePendingClaims';

/** One banner for each station whose setup is finishing by itself, or has failed since the user left the flow. */
export function PendingClaimBanner(): ReactElement[] {
  const { t } = useTranslation();
  const { claims, discardClaim } = usePendingClaims();
  return claims.map(({ request: { serial, name }, failure }) => {
    if (!failure) {
      return (
        <Banner
          key={serial}
          title={t('addStation.pending.title', { name })}
          message={t('addStation.pending.message')}
        />
      );
    }
    const isOwned = failure === 'station_owned';
    return (
      <Banner
        key={serial}
        tone="warning"
        title={
          isOwned
            ? t('addStation.failure.titles.station_owned')
            : t('addStation.pending.failedTitle', { name })
        }
        message={
          failure === 'claim_unconfirmed'
            ? t('addStation.pending.unconfirmed')
            : t(`addStation.failure.causes.${failure}`)
        }
        actions={[
          {
            label: t('addStation.pending.dismiss'),
            onPress: () => discardClaim(serial),
          },
        ]}
      />
    );
  });
}
