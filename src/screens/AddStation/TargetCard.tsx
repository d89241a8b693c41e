import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { StationIllustration } from '../../components/illustrations/StationIllustration';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { SetupTarget } from '../../hooks/useStationSetup';
import { useLayout } from '../../theme/useLayout';

export function TargetCard({ target }: { target: SetupTarget }): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  return (
    <ListGroup>
      <ListRow
        leading={!isLargeText && <StationIllustration width={52} />}
        title={target.modelName}
        subtitle={t('addStation.connected', { serial: target.serial })}
        trailing={<Icon icon={CircleCheck} tone="accent" size={24} />}
      />
    </ListGroup>
  );
}
