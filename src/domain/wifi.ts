import { boolean, type InferType, object, string } from 'yup';

import type { WifiNetwork } from '../networking/generated/station';

const MAX_SSID_BYTES = 32;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTES = 63;

export type SignalLevel = 'weak' | 'fair' | 'good' | 'strong';

/** Neither the SSID nor the password is ever trimmed. Each message is a key of `addStation.wifi.errors`. */
export const wifiCredentialsSchema = object({
  ssid: string()
    .required('ssidMissing')
    .test(
      'maxBytes',
      'ssidTooLong',
      ssid => countUtf8Bytes(ssid) <= MAX_SSID_BYTES,
    ),
  secured: boolean().defined(),
  hidden: boolean().defined(),
  password: string()
    .defined()
    .test('minLength', 'passwordTooShort', (password, { parent }) =>
      password === ''
        ? !(parent as { secured: boolean }).secured
        : [...password].length >= MIN_PASSWORD_LENGTH,
    )
    .test(
      'maxBytes',
      'passwordTooLong',
      password => countUtf8Bytes(password) <= MAX_PASSWORD_BYTES,
    ),
});

/** `secured` is false for a hidden network, whose empty password means that it is open. */
export type WifiCredentials = InferType<typeof wifiCredentialsSchema>;

export type WifiCredentialsError =
  'ssidMissing' | 'ssidTooLong' | 'passwordTooShort' | 'passwordTooLong';

/** An open and a secured network with one SSID are different networks. */
export function getNetworkKey({
  ssid,
  secured,
}: Pick<WifiNetwork, 'ssid' | 'secured'>): string {
  return `${secured}:${ssid}`;
}

/** Reduces a scan to one entry per named network, with its strongest signal, strongest first. */
export function listDistinctNetworks(scan: WifiNetwork[]): WifiNetwork[] {
  const networks = scan
    .filter(({ ssid }) => ssid !== '')
    .sort((first, second) => second.rssiDbm - first.rssiDbm);
  const keys = networks.map(getNetworkKey);
  return networks.filter(
    (network, index) => keys.indexOf(getNetworkKey(network)) === index,
  );
}

export function getSignalLevel(rssiDbm: number): SignalLevel {
  if (rssiDbm >= -55) {
    return 'strong';
  }
  if (rssiDbm >= -67) {
    return 'good';
  }
  return rssiDbm >= -78 ? 'fair' : 'weak';
}

function countUtf8Bytes(text: string): number {
  return [...text].reduce((byteCount, character) => {
    const codePoint = character.codePointAt(0) ?? 0;
    const extraBytes = [0x7f, 0x7ff, 0xffff].filter(limit => codePoint > limit);
    return byteCount + 1 + extraBytes.length;
  }, 0);
}
