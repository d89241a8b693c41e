import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ValueRow } from '../../components/ValueRow';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../theme/useLayout';
import { describeEnergy, type ChartBar } from './historyModel';

/** The chart's text alternative. */
export function BarList({ bars }: { bars: ChartBar[] }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isSingleColumn } = useLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleBars = isExpanded ? bars.filter(bar => !bar.isFuture) : [];
  return (
    <ListGroup>
      <ListRow
        title={t('history.showList')}
        aria-expanded={isExpanded}
        trailing={
          <Icon
            icon={isExpanded ? ChevronUp : ChevronDown}
            tone="secondary"
            size={18}
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {visibleBars.map(bar => (
        <ValueRow
          key={bar.key}
          label={bar.label}
          value={describeEnergy(bar, 'text', formatter, t)}
          isStacked={isSingleColumn}
          tone={bar.energy ? 'primary' : 'secondary'}
        />
      ))}
    </ListGroup>
  );
}
