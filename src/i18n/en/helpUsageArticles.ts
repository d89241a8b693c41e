export const helpUsageArticles = {
  dashboard: {
    title: 'Reading the Dashboard',
    summary: 'Charge, power and time left',
    sections: [
      {
        heading: 'Charge and power',
        body: 'The ring shows the charge. In is what comes from mains, solar or a vehicle, and Out is what your devices use.',
      },
      {
        heading: 'Time to full and time to empty',
        body: 'Both assume that the power stays as it is now, so they jump when a fridge or kettle starts. A dash means that In and Out are within 5 W of each other, or that charging has reached its ceiling.',
      },
      {
        heading: 'Outputs stop earlier than empty',
        body: 'If your charging profile has a discharge floor, the outputs stop there. Plan with the "Outputs stop in" time.',
      },
      {
        heading: 'The battery is hot',
        body: 'Wattkeep warns from 45 °C (113 °F). From 55 °C (131 °F) it is critical: unplug the charger and your devices, and move the station out of the sun.',
      },
      {
        heading: 'The numbers are gray',
        body: 'They are the last known values, not live ones. The line under the name says why.',
      },
    ],
  },
  ports: {
    title: 'Switching ports',
    summary: 'AC, 12 V and USB',
    sections: [
      {
        heading: 'One switch for each group',
        body: 'A switch turns all the sockets of its group on or off. It shows a spinner until the station confirms.',
      },
      {
        heading: "A port didn't respond",
        body: 'With no answer in 8 seconds, the switch goes back to what the station last reported. Wattkeep never sends the command later, so check the connection and try again.',
      },
      {
        heading: "A port won't turn on",
        body: 'Outputs stay off while the battery is at the discharge floor. Charge the station, or choose a charging profile with a lower floor.',
      },
      {
        heading: 'Several phones',
        body: 'The last command wins, and every phone shows what the station reports.',
      },
    ],
  },
  chargingProfile: {
    title: 'Charging profiles',
    summary: 'More runtime or a longer battery life',
    sections: [
      {
        heading: 'Ceiling and floor',
        body: 'Charging stops at the ceiling and the outputs stop at the floor. A battery lasts more years when it is rarely full or empty.',
      },
      {
        heading: 'Which one to choose',
        body: 'Max (0–100 %) gives the most runtime for a trip or a storm. Balanced (5–95 %) suits daily use. Conservative (20–80 %) is kindest to a station that mostly stays plugged in.',
      },
      {
        heading: 'Save is disabled for Custom',
        body: 'The ceiling can be 50 to 100 % and the floor 0 to 50 %, and they must be at least 20 points apart.',
      },
      {
        heading: 'The outputs stopped after saving',
        body: 'The charge was at or below the new floor. Charge the station or lower the floor, then check the ports.',
      },
    ],
  },
  history: {
    title: 'Energy history',
    summary: 'By day, week and month',
    sections: [
      {
        heading: 'Which stations have it',
        body: "The Ridge 1500, 3000 and 6000, with firmware 1.5.0 or newer. Trail models don't record history, and it isn't available in Direct Connect.",
      },
      {
        heading: 'There are gaps',
        body: 'Energy is recorded only while the station is online, whether or not your phone is. A gap means no data, not zero use.',
      },
      {
        heading: 'Days start at the wrong hour',
        body: "Days follow the station's time zone, and weeks start on Monday. Change the time zone in Device Info.",
      },
      {
        heading: 'Using it in a spreadsheet',
        body: 'Tap Export CSV to share the period with one row for each hour.',
      },
    ],
  },
  alerts: {
    title: 'Alerts',
    summary: 'Low charge, high load, heat and power cuts',
    steps: [
      "Open a station's Dashboard and tap Alerts.",
      'Turn on the alerts you need, set their levels and tap Save.',
    ],
    sections: [
      {
        heading: 'How often they come',
        body: 'An alert comes once, and again only after its cause has been gone for 2 minutes. The same alert never comes twice in 15 minutes. The critical temperature alert is always on.',
      },
      {
        heading: 'With the app closed',
        body: 'Android keeps a quiet notification to stay connected. Open Wattkeep once after restarting your phone. An iPhone gets alerts by email and shows them when you next open the app, so keep Email as a backup on.',
      },
      {
        heading: "An alert didn't arrive",
        body: "Allow notifications for Wattkeep, and on Android turn off battery optimization for it. The station must be online to report anything: turn on Station offline to hear when it isn't.",
      },
      {
        heading: 'Medical devices',
        body: "Alerts depend on your router, the internet and your phone. Don't make them the only safeguard for equipment that must stay on.",
      },
    ],
  },
} as const;
