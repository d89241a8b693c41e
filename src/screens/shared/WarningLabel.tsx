import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { toneIcons } from '../../components/toneIcons';
import { type Warning, WARNING_TONES } from './warningModel';

/** An icon and words, so that color is not the only signal. */
export function WarningLabel({ warning }: { warning: Warning }): ReactElement {
  const { t } = useTranslation();
  const tone = WARNING_TONES[warning];
  return (
    <Row gap="xs">
      <Icon icon={toneIcons[tone]} tone={tone} size={16} />
      <Text variant="captionStrong" tone={tone}>
        {t(`components.warnings.${warning}`)}
      </Text>
    </Row>
  );
}
