import { DEFAULT_CONTROL_URL, type PhoneSettings } from '../control/api';

/** The query parameters `control`, `phone`, `platform` and `fontScale`. */
export interface PageOptions {
  controlUrl: string;
  phoneId: string;
  /** Only the settings that the query names. */
  settings: Partial<PhoneSettings>;
}

export function parsePageOptions(query: string): PageOptions {
  const parameters = new URLSearchParams(query);
  const platform = parameters.get('platform');
  const fontScale = Number(parameters.get('fontScale'));
  return {
    controlUrl: parameters.get('control') ?? DEFAULT_CONTROL_URL,
    phoneId: parameters.get('phone') ?? 'a',
    settings: {
      ...((platform === 'android' || platform === 'ios') && { platform }),
      ...(fontScale > 0 && { fontScale }),
    },
  };
}
