export const addStation = {
  title: 'Add Station',
  changeNetworkTitle: 'Change Wi-Fi',
  continue: 'Continue',
  found: 'Station found',
  wrongStation: {
    title: 'This is a different station',
    message:
      'Your phone is on the Wi-Fi of {{serial}}. Join the Wi-Fi of {{expectedSerial}} instead.',
  },
  connected: '{{serial}} · Connected',
  wifi: {
    title: 'Choose Wi-Fi',
    networks: 'Networks the station can see',
    rescan: 'Scan again',
    scanFailed: "Couldn't scan for networks",
    noNetworks: 'No networks found',
    noNetworksMessage: 'Move the station closer to your router and scan again.',
    secured: '{{ssid}}, secured, {{signal}}',
    open: '{{ssid}}, open, {{signal}}',
    signal: {
      strong: 'strong signal',
      good: 'good signal',
      fair: 'fair signal',
      weak: 'weak signal',
    },
    openHint: 'This network needs no password.',
    hidden: 'Hidden network',
    ssid: 'Network name',
    password: 'Password',
    passwordHint: 'Use 8 to 63 characters.',
    hiddenPasswordHint: 'Use 8 to 63 characters, or none for an open network.',
    join: 'Join',
    errors: {
      ssidMissing: 'Enter the name exactly as your router shows it.',
      ssidTooLong:
        'A name has at most 32 characters. Accents and emoji count as several.',
      passwordTooShort: 'Use 8 to 63 characters.',
      passwordTooLong:
        'Use 8 to 63 characters. Accents and emoji count as several.',
    },
  },
  join: {
    title: 'Connecting',
    heading: 'Getting your station online',
    message: 'This takes up to 90 seconds. Keep your phone near the station.',
    stages: {
      sending: 'Sending the Wi-Fi details',
      joining: 'Joining {{ssid}}',
      connecting: 'Reaching Wattkeep',
      claiming: 'Saving to your profile',
    },
    needsInternet: {
      heading: 'Get your phone back online',
      message:
        "The station's Wi-Fi has no internet. Rejoin your own network and setup finishes by itself, even if you close this screen.",
    },
    finishLater: 'Finish later',
  },
  failure: {
    title: "Couldn't join network",
    headerTitle: 'Setup stopped',
    changeNetwork: 'Choose another network',
    titles: {
      station_owned: 'This station belongs to another account',
      station_limit_reached: "Couldn't add this station",
      validation_failed: "Couldn't add this station",
    },
    causes: {
      wrong_password:
        'The password for {{ssid}} is wrong. Check it, including capital letters and spaces.',
      network_not_found:
        "The station couldn't find {{ssid}}. Check the name, or move the station closer to your router.",
      no_internet:
        'The station joined {{ssid}}, but that network has no internet. Check your router, or choose a network without a sign-in page.',
      station_unreachable:
        "Your phone is no longer on the station's Wi-Fi. Join it again, then retry.",
      response_invalid:
        "The station sent a reply that Wattkeep couldn't read. Move closer, rejoin its Wi-Fi and retry.",
      join_timeout:
        "The station didn't get online within 90 seconds. Move it closer to your router and retry.",
      claim_unconfirmed:
        "Wattkeep hasn't heard from the station. Check the password, join the station's Wi-Fi again and retry.",
      station_owned:
        'Ask its owner to remove it from their profile. If it is yours now, reset it with its factory reset button and add it again. Direct Connect works meanwhile.',
      station_limit_reached:
        'Your profile is full. Remove a station, then add this one again.',
      validation_failed:
        "Wattkeep didn't accept this phone's time zone. Set the time zone in your phone's settings, then add the station again.",
    },
  },
  name: {
    title: 'Name your station',
    heading: 'Your station is online',
    message: 'Give it a name that tells you where it is, such as Cabin or Van.',
    openDashboard: 'Open Dashboard',
    skip: 'Name it later',
  },
  moved: {
    title: 'Wi-Fi changed',
    heading: '{{name}} is online',
    message:
      'It now uses the Wi-Fi network {{ssid}}. Its name, alerts and history are unchanged.',
  },
  pending: {
    title: 'Finishing setup of {{name}}',
    message:
      'This completes by itself when the station and your phone are online.',
    failedTitle: "Couldn't set up {{name}}",
    unconfirmed:
      "Wattkeep didn't hear from the station in time. Add it again, and get your phone online within 30 minutes.",
    dismiss: 'Dismiss',
  },
} as const;
