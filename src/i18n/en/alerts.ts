export const alerts = {
  title: 'Alerts',
  titleUnread: 'Alerts, new',
  today: 'Today',
  yesterday: 'Yesterday',
  delayedBody: '{{time}} · {{body}}',
  emptyTitle: 'No alerts yet',
  emptyMessage:
    'A low battery, a hot station or a power cut will show up here for 90 days.',
  emptyAction: 'Back to stations',
  loadFailed: "Couldn't load your alerts",
  unavailableTitle: 'Alerts are unavailable',
  unavailableMessage:
    "Alerts come from the Wattkeep server, which this phone can't reach during Direct Connect.",
  foregroundService: {
    title: 'Alerts are on',
    body: 'Wattkeep stays connected so that alerts reach you with the app closed.',
  },
} as const;
