import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldMessage } from '../../components/FieldMessage';
import { ListRow } from '../../components/ListRow';
import { RadioIndicator } from '../../components/RadioIndicator';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import {
  formatTimeZone,
  searchTimeZones,
  type TimeZoneChoice,
} from '../../domain/timeZones';
import { useFormatter } from '../../hooks/useFormatter';
import { useUpdateStation } from '../../hooks/useStationEdits';
import { useNativeServices } from '../../native/NativeServicesContext';
import type { Station } from '../../networking/generated/server';

const MAX_RESULT_COUNT = 30;

interface TimeZonePickerProps {
  station: Station;
  onClose: () => void;
}

/** Saves the zone as soon as it is picked. */
export function TimeZonePicker({
  station,
  onClose,
}: TimeZonePickerProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const phoneTimeZone = useNativeServices().device.getTimeZone();
  const update = useUpdateStation(station.id);
  const [query, setQuery] = useState('');

  const suggestions: TimeZoneChoice[] = [
    { name: phoneTimeZone, description: t('deviceInfo.timeZone.phone') },
  ];
  if (station.timeZone !== phoneTimeZone) {
    suggestions.unshift({
      name: station.timeZone,
      description: t('deviceInfo.timeZone.current'),
    });
  }
  const choices =
    query.trim() === ''
      ? suggestions
      : searchTimeZones(query).slice(0, MAX_RESULT_COUNT);

  return (
    <>
      <Text tone="secondary">{t('deviceInfo.timeZone.message')}</Text>
      <TextField
        icon={Search}
        label={t('deviceInfo.timeZone.search')}
        hint={
          choices.length === 0 ? t('deviceInfo.timeZone.noMatches') : undefined
        }
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        returnKeyType="search"
      />
      <FieldMessage
        error={update.error ? formatter.formatError(update.error) : undefined}
      />
      <View>
        {choices.map(({ name, description }) => (
          <ListRow
            key={name}
            role="radio"
            aria-checked={name === station.timeZone}
            title={formatTimeZone(name)}
            subtitle={description}
            trailing={
              update.isPending && update.variables.timeZone === name ? (
                <Spinner />
              ) : (
                <RadioIndicator isSelected={name === station.timeZone} />
              )
            }
            isDisabled={update.isPending}
            onPress={() =>
              update.mutate({ timeZone: name }, { onSuccess: onClose })
            }
          />
        ))}
      </View>
    </>
  );
}
