import type { UseQueryResult } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import {
  getNetworkKey,
  type WifiCredentials,
  wifiCredentialsSchema,
} from '../../domain/wifi';
import type { SetupTarget } from '../../hooks/useStationSetup';
import type { WifiNetwork } from '../../networking/generated/station';
import { CredentialFields } from './CredentialFields';
import { NetworkRow } from './NetworkRow';
import { ScanStatus } from './ScanStatus';
import { SetupHeader } from './SetupHeader';
import { TargetCard } from './TargetCard';
import { EMPTY_CREDENTIALS, type WifiForm } from './useWifiForm';

interface WifiStepProps {
  target: SetupTarget;
  scan: UseQueryResult<WifiNetwork[]>;
  form: WifiForm;
  onJoin: () => void;
}

export function WifiStep({
  target,
  scan,
  form,
  onJoin,
}: WifiStepProps): ReactElement {
  const { t } = useTranslation();
  const values = {
    ...EMPTY_CREDENTIALS,
    ...useWatch({ control: form.control }),
  };
  const networks = scan.data ?? [];
  const selectedNetwork = values.hidden
    ? undefined
    : networks.find(
        network => getNetworkKey(network) === getNetworkKey(values),
      );
  const canJoin =
    (values.hidden || selectedNetwork !== undefined) &&
    wifiCredentialsSchema.isValidSync(values);
  const fields = (
    <CredentialFields form={form} selection={values} onSubmit={onJoin} />
  );

  function selectNetwork(selection: Partial<WifiCredentials>): void {
    // The password stays: the user may have typed it under the wrong one of two similar names.
    const hasPassword = selection.secured === true || selection.hidden === true;
    form.reset({
      ...EMPTY_CREDENTIALS,
      ...selection,
      password: hasPassword ? values.password : '',
    });
  }

  return (
    <Screen
      header={<SetupHeader step={2} title={t('addStation.wifi.title')} />}
      footer={
        <Button
          label={t('addStation.wifi.join')}
          isDisabled={!canJoin}
          onPress={onJoin}
        />
      }
    >
      <TargetCard target={target} />
      <SectionLabel
        label={t('addStation.wifi.networks')}
        trailing={
          <IconButton
            variant="plain"
            tone="accent"
            icon={RefreshCw}
            label={t('addStation.wifi.rescan')}
            isLoading={scan.isFetching}
            onPress={() => void scan.refetch()}
          />
        }
      />
      <ScanStatus scan={scan} />
      <ListGroup>
        {networks.map(network => (
          <View key={getNetworkKey(network)}>
            <NetworkRow
              network={network}
              isSelected={network === selectedNetwork}
              onPress={() =>
                selectNetwork({ ssid: network.ssid, secured: network.secured })
              }
            />
            {network === selectedNetwork && fields}
          </View>
        ))}
        <View>
          <ListRow
            role="radio"
            aria-checked={values.hidden}
            leading={
              <Icon
                icon={Plus}
                tone={values.hidden ? 'accent' : 'secondary'}
                size={22}
              />
            }
            title={t('addStation.wifi.hidden')}
            trailing={null}
            onPress={() =>
              selectNetwork({
                hidden: true,
                ssid: values.hidden ? values.ssid : '',
              })
            }
          />
          {values.hidden && fields}
        </View>
      </ListGroup>
    </Screen>
  );
}
