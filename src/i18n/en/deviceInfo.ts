export const deviceInfo = {
  title: 'Device Info',
  summary: '{{capacity}} · {{ratedOutput}} output',
  model: 'Model',
  modelValue: '{{modelName}} ({{model}})',
  serial: 'Serial number',
  firmware: 'Firmware',
  lastSeen: 'Last seen',
  neverSeen: 'Never',
  network: {
    title: 'Network',
    ssid: 'Wi-Fi',
    signal: 'Signal',
    signalValue: '{{dbm}} dBm · {{level}}',
    levels: { strong: 'Strong', good: 'Good', fair: 'Fair', weak: 'Weak' },
    ip: 'IP address',
    mac: 'MAC address',
  },
  manage: 'Manage',
  directMode: {
    title: 'Some changes need the internet',
    message:
      'Leave Direct Connect to rename the station, set its time zone or remove it.',
  },
  rename: 'Rename',
  changeNetwork: 'Change Wi-Fi network',
  addToProfile: 'Add to profile',
  addToProfileHint: 'Get remote access, history and alerts',
  signedOutHint:
    'Sign in and add this station to get remote access, history and alerts.',
  name: {
    label: 'Station name',
    hint: 'Up to 32 characters.',
    sheetTitle: 'Rename station',
    errors: {
      missing: 'Enter a name.',
      tooLong: 'Use 32 characters or fewer.',
    },
  },
  timeZone: {
    title: 'Time zone',
    message: "History starts each day at midnight in the station's time zone.",
    search: 'City or country',
    current: 'Current time zone',
    phone: "This phone's time zone",
    noMatches: 'No match. Try a large city nearby, or the country.',
  },
  remove: {
    action: 'Remove from profile',
    title: 'Remove {{name}}?',
    message:
      'Its alert rules and energy history are deleted for good, and it disappears from every phone on this profile. The station itself keeps running.',
    confirm: 'Remove',
  },
} as const;
