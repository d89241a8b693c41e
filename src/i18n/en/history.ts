export const history = {
  title: 'History',
  period: 'Period',
  periods: { day: 'Day', week: 'Week', month: 'Month' },
  previous: {
    day: 'Previous day',
    week: 'Previous week',
    month: 'Previous month',
  },
  next: { day: 'Next day', week: 'Next week', month: 'Next month' },
  today: 'Today',
  yesterday: 'Yesterday',
  range: '{{start}} – {{end}}',
  repeatedHour: '{{range}} (clocks went back)',
  energyIn: 'Energy in',
  energyOut: 'Energy out',
  in: 'in',
  out: 'out',
  inAndOut: '{{energyIn}} in, {{energyOut}} out',
  noData: 'No data',
  chart: 'Energy in and out',
  gapOn: "No data for {{label}}: the station wasn't reporting.",
  gapHours: "No data for {{count}} hours: the station wasn't reporting.",
  gapDays: "No data for {{count}} days: the station wasn't reporting.",
  timeZone: "Times are in the station's time zone, {{timeZone}}.",
  showList: 'Show as a list',
  exportCsv: 'Export CSV',
  exportFailed: "Couldn't export. {{reason}}",
  loadFailed: "Couldn't load history",
  refreshFailed: "Couldn't refresh these figures",
  empty: {
    title: 'No history yet',
    message:
      'Energy is recorded while the station is online. The first figures appear within a minute.',
  },
  emptyPast: {
    title: 'No data for this period',
    message: "The station wasn't reporting then, so nothing was recorded.",
  },
  ineligible: {
    title: 'Requires firmware {{version}} or newer',
    oldFirmware:
      '{{name}} runs firmware {{installedVersion}}. Update it, and history starts recording from then on.',
    olderModel:
      "History also needs a Ridge model. The {{modelName}} can't record it, and no update will add it.",
    action: 'Go to Firmware',
  },
  direct: {
    title: "History isn't available in Direct Connect",
    message:
      'History is kept online. Open this station over the internet to see it.',
  },
} as const;
