export const directConnect = {
  title: 'Direct Connect',
  subtitle: 'No internet or account needed',
  guide: {
    title: "Join your station's Wi-Fi",
    switchOn: 'Switch the station on and keep your phone near it.',
    join: {
      android:
        "Open Wi-Fi settings and join the network named on the station's label, with the password printed there.",
      ios: "In Settings, go back to the first page and tap Wi-Fi. Join the network named on the station's label, with the password printed there.",
    },
    return:
      'Stay connected if your phone says there is no internet, then come back here.',
    searching: 'Looking for your station…',
    invalidReply: {
      title: "That didn't answer like a station",
      message:
        "Check that you're on the station's own Wi-Fi, not your router's. If you are, move closer and rejoin it.",
    },
  },
  localNetwork: {
    title: 'Allow local network access',
    message:
      'Wattkeep talks to your station over its own Wi-Fi. Your iPhone will ask to let Wattkeep find devices on local networks: tap Allow.',
    continue: 'Continue',
    remedyTitle: "Already on the station's Wi-Fi?",
    remedyMessage: 'Turn on Local Network for Wattkeep in Settings.',
  },
  unsupported: {
    title: "This model isn't supported",
    message:
      'This station is a {{model}}. Wattkeep works with the Trail and Ridge Wi-Fi models. To use another station, join its Wi-Fi.',
  },
} as const;
