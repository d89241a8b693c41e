import { createInstance, type i18n } from 'i18next';

import { addStation } from './en/addStation';
import { alerts } from './en/alerts';
import { alertSettings } from './en/alertSettings';
import { chargingProfile } from './en/chargingProfile';
import { common } from './en/common';
import { components } from './en/components';
import { dashboard } from './en/dashboard';
import { deviceInfo } from './en/deviceInfo';
import { directConnect } from './en/directConnect';
import { drawer } from './en/drawer';
import { errors } from './en/errors';
import { firmware } from './en/firmware';
import { format } from './en/format';
import { help } from './en/help';
import { history } from './en/history';
import { notificationChannels } from './en/notificationChannels';
import { ports } from './en/ports';
import { settings } from './en/settings';
import { signIn } from './en/signIn';
import { stationList } from './en/stationList';

const en = {
  addStation,
  alerts,
  alertSettings,
  chargingProfile,
  common,
  components,
  dashboard,
  deviceInfo,
  directConnect,
  drawer,
  errors,
  firmware,
  format,
  help,
  history,
  notificationChannels,
  ports,
  settings,
  signIn,
  stationList,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/**
 * Hermes has no `Intl.PluralRules`, and i18next then uses `_one` for a count of 1 and `_other` for
 * the rest. A language with other plural rules needs a polyfill.
 */
export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // React Native renders no markup. Users' text, such as a station name, is never interpolated again.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return instance;
}
