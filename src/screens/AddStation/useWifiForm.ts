import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { type WifiCredentials, wifiCredentialsSchema } from '../../domain/wifi';

export type WifiForm = UseFormReturn<WifiCredentials>;

export const EMPTY_CREDENTIALS: WifiCredentials = {
  ssid: '',
  password: '',
  secured: false,
  hidden: false,
};

/** The form's values also say which row of the network list is selected. */
export function useWifiForm(): WifiForm {
  return useForm({
    resolver: yupResolver(wifiCredentialsSchema),
    defaultValues: EMPTY_CREDENTIALS,
    mode: 'onChange',
  });
}
