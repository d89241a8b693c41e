export const common = {
  appName: 'Wattkeep',
  save: 'Save',
  done: 'Done',
  useDirectConnect: 'Use Direct Connect',
  openSettings: 'Open settings',
  openWifiSettings: 'Open Wi-Fi settings',
  linkFailed: "Couldn't open that link.",
  discardTitle: 'Discard your changes?',
  discard: 'Discard',
  keepEditing: 'Keep editing',
} as const;
