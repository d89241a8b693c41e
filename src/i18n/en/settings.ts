export const settings = {
  title: 'Settings',
  account: 'Account',
  appearance: 'Appearance',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  temperature: 'Temperature',
  about: 'About',
  help: 'Help guide',
  version: 'Version',
  versionNumber: 'Version {{version}}',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    confirm: 'Sign out of this phone',
    message:
      'This phone will stop getting alerts. Your stations and your other phones are not affected.',
  },
  deleteAccount: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      "Your stations are removed from the profile, with all their history and alerts, and every phone is signed out. This can't be undone.",
    confirm: 'Delete everything',
  },
  releaseNotes: 'App release notes',
  installed: 'Installed',
  releases: [
    {
      version: '1.0.0',
      changes: [
        'Watch charge, power and temperature live, from anywhere.',
        'Switch ports and choose a charging profile.',
        'Use Direct Connect with no internet and no account.',
        'Get alerts for a low battery, a high load, heat and power cuts.',
        'See energy by day, week and month, and export it.',
        'Install signed firmware updates, remotely or off the grid.',
      ],
    },
  ],
} as const;
