export const helpCareArticles = {
  offline: {
    title: 'A station is offline',
    summary: 'What it means and how to get it back',
    steps: [
      'Check that the station is switched on.',
      'Check that its router has power and internet. The station reconnects by itself.',
      'If the router or its password has changed, open Device Info and tap Change Wi-Fi network.',
    ],
    sections: [
      {
        heading: 'What Offline means',
        body: "Wattkeep has heard nothing from the station for 60 seconds. It may well be running. You see its last values in gray, and can't control it remotely until it is back.",
      },
      {
        heading: 'Your phone has no connection',
        body: "That is different: the station may be online, but this phone can't tell. A banner says so. Check your Wi-Fi or mobile data and tap Retry.",
      },
      {
        heading: 'You are next to the station',
        body: 'Direct Connect works with no router and no internet.',
      },
    ],
  },
  firmware: {
    title: 'Updating firmware',
    summary: 'Install an update, or retry one',
    steps: [
      'Charge the station to at least 30 %.',
      'Move anything that must stay on to another supply. The outputs switch off while the station reboots.',
      'Open Firmware and tap Install. The ports and charging profile come back as they were.',
    ],
    sections: [
      {
        heading: 'With no internet at the station',
        body: 'Open Wattkeep where you have internet, so that the update is saved on your phone. Then install it in Direct Connect, and keep the app open during the transfer.',
      },
      {
        heading: "The update didn't finish",
        body: 'An update fails after 5 minutes without progress. Tap Retry to start again from the download.',
      },
      {
        heading: 'Install is disabled',
        body: 'The screen says why: the charge is too low, the station is offline, or this app needs an update first.',
      },
    ],
  },
  deviceInfo: {
    title: 'Managing a station',
    summary: 'Name, time zone, signal and removal',
    sections: [
      {
        heading: 'Name and time zone',
        body: 'Change both in Device Info. A name has up to 32 characters. The time zone decides when a day starts in History. Your other phones see the change at once.',
      },
      {
        heading: 'Network details are missing',
        body: 'The Wi-Fi name, signal, IP address and MAC address show only while the station is connected remotely.',
      },
      {
        heading: 'The signal is weak',
        body: 'Closer to 0 dBm is stronger. A station with a weak signal may drop offline, so move it or the router.',
      },
      {
        heading: 'Removing or selling a station',
        body: 'Remove from profile deletes its alert rules and history for good, and lets a new owner add it. The station itself keeps running.',
      },
    ],
  },
  account: {
    title: 'Your account',
    summary: 'Sharing, signing out and deleting',
    sections: [
      {
        heading: 'Sharing with your household',
        body: "Sign in with the same email on each phone. They all see the same stations and get the same alerts. A guest with the password of the station's Wi-Fi can use Direct Connect instead.",
      },
      {
        heading: 'Signing out',
        body: 'Sign out in Settings. This phone stops getting alerts, and your other phones stay signed in.',
      },
      {
        heading: 'Deleting your account',
        body: "Delete account in Settings removes your stations from the profile, with their history and alerts, and signs out every phone. It can't be undone.",
      },
    ],
  },
} as const;
