export const dashboard = {
  flow: { charging: 'Charging', discharging: 'Discharging', idle: 'Idle' },
  inputSource: { mains: 'Mains', solar: 'Solar', vehicle: 'Vehicle' },
  energy: '{{remaining}} of {{capacity}}',
  charge: 'Charge',
  in: 'In',
  out: 'Out',
  timeToFull: 'Time to full',
  timeToEmpty: 'Time to empty',
  outputsStop: 'Outputs stop in {{duration}}',
  temperature: 'Battery temp',
  overheatingTitle: 'Let the station cool down',
  overheatingMessage:
    'Unplug its charger and loads, and move it out of the sun.',
  noReadings: 'Readings appear once the station connects',
  details: 'Details',
  chargingProfile: 'Charging profile',
  links: {
    History: 'History',
    AlertSettings: 'Alerts',
    Firmware: 'Firmware',
    DeviceInfo: 'Device Info',
  },
  unavailable: 'Unavailable',
  unavailableInDirect:
    'History and alerts need the internet, so they are unavailable in Direct Connect.',
} as const;
