export const ports = {
  title: 'Ports',
  names: { ac: 'AC', v12: '12 V', usb: 'USB' },
  descriptions: {
    ac: 'Wall outlets',
    v12: 'Car socket',
    usb: 'Charging ports',
  },
  off: 'Off',
  turningOn: 'Turning on…',
  turningOff: 'Turning off…',
  noResponse: "Port didn't respond",
  totalOutput: 'Total output',
  load: '{{load}} of the {{ratedOutput}} it can supply',
  footnote: 'A switch turns its whole group on or off.',
} as const;
