import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type HelpArticleId =
  | 'signIn'
  | 'addStation'
  | 'wifi'
  | 'directConnect'
  | 'dashboard'
  | 'ports'
  | 'chargingProfile'
  | 'history'
  | 'alerts'
  | 'firmware'
  | 'deviceInfo'
  | 'offline'
  | 'account';

export interface StationParams {
  serial: string;
}

export type StackParams = {
  SignIn: undefined;
  VerifyCode: { email: string };

  StationList: undefined;
  /** With a serial, the flow moves that station to another Wi-Fi network. */
  AddStation: StationParams | undefined;
  Alerts: undefined;

  Dashboard: StationParams;
  Ports: StationParams;
  ChargingProfile: StationParams;
  History: StationParams;
  AlertSettings: StationParams;
  Firmware: StationParams;
  DeviceInfo: StationParams;

  DirectConnect: undefined;
  Settings: undefined;
  ReleaseNotes: undefined;
  Help: undefined;
  HelpArticle: { articleId: HelpArticleId };
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends StackParams {}
  }
}
