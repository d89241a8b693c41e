export const alertSettings = {
  title: 'Notifications',
  loadFailed: "Couldn't load the notification settings",
  saved: 'Notification settings saved',
  sections: {
    battery: 'Battery',
    power: 'Power and safety',
    delivery: 'Delivery, for all stations',
  },
  rules: {
    lowCharge: {
      title: 'Low charge',
      description: 'When the battery drops to your level',
    },
    timeToEmpty: {
      title: 'Running out soon',
      description: 'When little time is left before the outputs stop',
    },
    full: {
      title: 'Fully charged',
      description: "When charging reaches the profile's ceiling",
    },
    highUse: {
      title: 'High consumption',
      description: 'When the load goes over your limit',
    },
    outage: {
      title: 'Power cut',
      description: 'When mains power is gone for 10 seconds',
    },
    offline: {
      title: 'Station offline',
      description:
        'After 5 minutes of silence. A power cut can take your router down too.',
    },
    criticalTemperature: {
      title: 'Critical temperature',
      description: 'Always on. When the battery reaches {{temperature}}',
    },
  },
  thresholds: {
    lowCharge: { label: 'Charge at or below', unit: '%' },
    timeToEmpty: { label: 'Time left under', unit: 'min' },
    highUse: { label: 'Power out above', unit: 'W' },
  },
  thresholdInvalid: 'Enter a whole number from {{min}} to {{max}}.',
  email: {
    title: 'Email as a backup',
    description: 'Sent when no phone shows an alert within a minute',
    recipient: 'Emails go to {{email}}.',
  },
  background: {
    title: 'Alerts with the app closed',
    description:
      'Keeps a quiet notification on this phone. Open Wattkeep once after a restart.',
  },
  batteryOptimization: {
    title: 'Battery optimization',
    description:
      "Choose Don't optimize for Wattkeep, or Android may delay alerts",
  },
  iosNote:
    'While Wattkeep is closed, an iPhone gets alerts by email and shows them when you next open the app.',
  permissionDenied: {
    title: 'Notifications are turned off',
    message:
      "This phone won't show alerts until you allow notifications for Wattkeep.",
  },
  unsavedChanges: "The alerts you changed haven't been saved.",
} as const;
