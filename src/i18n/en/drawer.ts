export const drawer = {
  label: 'Main menu',
  signedInAs: 'Signed in as',
  StationList: 'Stations',
  Alerts: 'Alerts',
  DirectConnect: 'Direct Connect',
  Help: 'Help',
  Settings: 'Settings',
} as const;
