import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import FileText from 'lucide-react-native/icons/file-text';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { ValueRow } from '../../components/ValueRow';
import { usePreference } from '../../hooks/usePreference';
import { useUser } from '../../hooks/useUser';
import { useNativeServices } from '../../native/NativeServicesContext';
import type { ScreenProps } from '../../routes/params';
import { TaskHeader } from '../shared/TaskHeader';
import { AccountActions } from './AccountActions';

const APPEARANCES = ['system', 'light', 'dark'] as const;
const TEMPERATURE_UNITS = ['celsius', 'fahrenheit'] as const;

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { device } = useNativeServices();
  const user = useUser();
  const [appearance, setAppearance] = usePreference('appearance');
  const [temperatureUnit, setTemperatureUnit] =
    usePreference('temperatureUnit');

  return (
    <Screen
      header={<TaskHeader title={t('settings.title')} articleId="account" />}
    >
      <ListGroup>
        <ListRow
          icon={UserRound}
          title={t('settings.account')}
          subtitle={user?.email}
        />
      </ListGroup>

      <SectionLabel label={t('settings.appearance')} />
      <SegmentedTabs
        label={t('settings.appearance')}
        options={APPEARANCES.map(value => ({
          value,
          label: t(`settings.appearances.${value}`),
        }))}
        value={appearance}
        onValueChange={setAppearance}
      />

      <SectionLabel label={t('settings.temperature')} />
      <SegmentedTabs
        label={t('settings.temperature')}
        options={TEMPERATURE_UNITS.map(value => ({
          value,
          label: t(`format.units.${value}`),
        }))}
        value={temperatureUnit}
        onValueChange={setTemperatureUnit}
      />

      <SectionLabel label={t('settings.about')} />
      <ListGroup>
        <ListRow
          icon={CircleQuestionMark}
          title={t('settings.help')}
          onPress={() => navigation.navigate('Help')}
        />
        <ListRow
          icon={FileText}
          title={t('settings.releaseNotes')}
          onPress={() => navigation.navigate('ReleaseNotes')}
        />
        <ValueRow label={t('settings.version')} value={device.appVersion} />
      </ListGroup>

      <AccountActions />
    </Screen>
  );
}
