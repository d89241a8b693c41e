export const helpSetupArticles = {
  signIn: {
    title: 'Signing in',
    summary: 'An email code, with no password',
    steps: [
      'Enter your email address and tap Email me a code.',
      'Type the 6-digit code from the email. Your first sign-in creates your account.',
    ],
    sections: [
      {
        heading: "The code didn't arrive",
        body: 'Check the address and your spam folder, then tap Resend code. You can ask for 5 codes in 15 minutes.',
      },
      {
        heading: 'The code is wrong or has expired',
        body: 'A code works once, for 10 minutes, and stops working after 5 wrong tries. Ask for a new one.',
      },
      {
        heading: 'No account or no internet',
        body: 'Tap Use Direct Connect to watch and control a station that is next to you.',
      },
    ],
  },
  addStation: {
    title: 'Adding a station',
    summary: 'From the box to your Dashboard',
    steps: [
      'Switch the station on, then tap Add Station.',
      "In your phone's settings, join the Wi-Fi network named on the station's label. Come back to Wattkeep, which finds the station by itself.",
      'Choose your home Wi-Fi, enter its password and tap Join.',
      'Name the station.',
    ],
    sections: [
      {
        heading: "Wattkeep doesn't find the station",
        body: "Phones like to leave a network that has no internet, so check that yours is still on the station's Wi-Fi. Turn off any VPN. On an iPhone, turn on Local Network for Wattkeep in Settings.",
      },
      {
        heading: "The model isn't supported",
        body: 'Wattkeep works with the Trail 500 and 1000, and the Ridge 1500, 3000 and 6000.',
      },
      {
        heading: 'Your phone has no mobile data',
        body: 'The last step needs the internet. Rejoin your own Wi-Fi and open Wattkeep within 30 minutes, and setup finishes by itself.',
      },
      {
        heading: 'The station belongs to another account',
        body: 'Its owner can remove it from their profile. If it is yours now, use its factory reset button and add it again. A reset removes it from the old profile, and its history is not passed on.',
      },
    ],
  },
  wifi: {
    title: 'Wi-Fi and routers',
    summary: 'Join a network, or move to a new one',
    steps: [
      'To move a station to a new router, open Device Info and tap Change Wi-Fi network.',
      "Join the station's own Wi-Fi on your phone.",
      'Choose the new network and tap Join. The station keeps its name, alerts and history.',
    ],
    sections: [
      {
        heading: 'The password is refused',
        body: 'A Wi-Fi password has 8 to 63 characters. Capital letters and spaces count, also at the start and end. Tap the eye to see what you typed.',
      },
      {
        heading: "Your network isn't listed",
        body: 'The list shows what the station can see, not your phone. Move the station closer to the router and scan again. If the router hides its name, tap Hidden network and type the name exactly.',
      },
      {
        heading: 'The network has no internet',
        body: "Check that other devices on it are online. A station can't fill in the sign-in page of a campsite or hotel. A phone hotspot works if you set it up from a second phone.",
      },
    ],
  },
  directConnect: {
    title: 'Direct Connect',
    summary: 'Off the grid, with no internet or account',
    steps: [
      'Tap Use Direct Connect on the sign-in screen, or Direct Connect in the menu.',
      "In your phone's settings, join the Wi-Fi network named on the station's label. Stay connected if your phone says there is no internet.",
      'Come back to Wattkeep. The Dashboard opens by itself.',
    ],
    sections: [
      {
        heading: 'What works',
        body: 'The Dashboard, ports, charging profiles and Device Info, on several phones at once. A firmware update works if it was downloaded to your phone beforehand.',
      },
      {
        heading: "What doesn't",
        body: 'History and alerts need the internet. While Direct Connect is on screen, this phone gets no alerts or readings from your other stations either.',
      },
      {
        heading: "It doesn't connect, or drops",
        body: "Move closer, check that your phone is still on the station's Wi-Fi, and turn off any VPN. On an iPhone, turn on Local Network for Wattkeep in Settings. Wattkeep keeps trying by itself.",
      },
      {
        heading: 'Going back to remote',
        body: 'Rejoin your own Wi-Fi. If you are signed in, Wattkeep switches back by itself.',
      },
    ],
  },
} as const;
