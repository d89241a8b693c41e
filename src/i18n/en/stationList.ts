export const stationList = {
  title: 'Stations',
  stationCount_one: '{{count}} station',
  stationCount_other: '{{count}} stations',
  summary: '{{stations}} · {{onlineCount}}\u00A0online',
  addStation: 'Add Station',
  emptyTitle: 'No stations yet',
  emptyMessage: 'Add your power station to watch and control it from anywhere.',
  loadFailed: "Couldn't load your stations",
  refreshFailed: "Couldn't refresh your stations",
  fullIn: 'Full in {{duration}}',
  emptyIn: 'Empty in {{duration}}',
} as const;
