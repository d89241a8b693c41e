export const firmware = {
  title: 'Firmware',
  installed: 'Installed',
  latest: 'Latest',
  install: 'Install',
  checkAgain: 'Check for updates',
  releaseNotes: 'Release notes',
  releaseSummary: 'Version {{version}} · {{size}}',
  progress: 'Update progress',
  lastChecked: 'Last checked {{timeAgo}}',
  banner: {
    available: 'Firmware update available',
    running: 'Updating firmware · {{percent}}',
    failed: "Firmware update didn't finish",
  },
  headlines: {
    unknown: 'Not checked yet',
    upToDate: 'Up to date',
    available: 'Update available',
    failed: "Update didn't finish",
    done: 'Update installed',
  },
  checkFailed: "Couldn't check for updates",
  checkOffline: {
    title: 'Checking needs the internet',
    message:
      "Leave the station's Wi-Fi and open Wattkeep where you have internet. If there is an update, it downloads by itself. Then come back and install it here.",
  },
  stages: {
    downloading: 'Downloading',
    transferring: 'Transferring',
    installing: 'Installing',
    rebooting: 'Rebooting',
  },
  stageHints: {
    keepOn: 'Keep the station switched on',
    checkingFile: 'Checking the saved file',
    keepOpen: 'Keep the app open',
    portsOff: 'Ports switch off briefly',
  },
  notes: {
    beforeInstall:
      'The station needs at least {{minCharge}} charge. Its ports switch off briefly while it reboots.',
    canLeave: 'You can leave this screen. The update continues.',
    stayNear:
      "Stay on the station's Wi-Fi with the app open until the transfer is done.",
    rejoin:
      "The station's Wi-Fi drops while it reboots. Join it again if your phone doesn't.",
    done: 'The station has rebooted with the new firmware.',
  },
  confirm: {
    title: 'Install firmware {{version}}?',
    message:
      'All outputs switch off while {{name}} reboots, then come back as they were. Move a fridge, a medical device or anything else that must stay on to another supply first.',
    directHint:
      "Stay on the station's Wi-Fi and keep the app open during the transfer.",
    action: 'Install now',
  },
  blockers: {
    appTooOld: {
      title: 'Update the app first',
      message:
        'This firmware needs Wattkeep {{minAppVersion}} or newer. Get it from your app store.',
    },
    fileMissing: {
      title: "The update isn't on this phone yet",
      message:
        "Leave the station's Wi-Fi and open Wattkeep where you have internet. The update downloads by itself. Then come back and install it here.",
    },
    connecting: {
      title: 'Connecting to the station',
      message: 'You can install as soon as it answers.',
    },
    unreachable: {
      title: "This phone can't reach the station",
      message: 'You can install once the connection is back.',
    },
    offline: {
      title: 'The station is offline',
      message:
        'Check its power and Wi-Fi, or install next to it with Direct Connect.',
    },
    chargeTooLow: {
      title: 'Charge to at least {{minCharge}} first',
      message:
        'The station is at {{charge}}. It needs enough power to finish the update.',
    },
  },
  file: {
    title: 'For Direct Connect',
    missing: 'Not on this phone yet',
    downloading: 'Downloading to this phone · {{percent}}',
    ready: 'Saved on this phone',
    failed: "Couldn't download it to this phone",
    retry: 'Download again',
  },
  retryHint: 'Retry starts again from the download.',
  failures: {
    download_failed: "The station couldn't download the update",
    file_damaged: 'The file on this phone is damaged',
    hash_mismatch: 'The file arrived damaged',
    signature_invalid: "The station refused a file that isn't genuine",
    transfer_failed: 'The transfer was cut off',
    interrupted: 'The app closed during the transfer',
    install_failed: "The station couldn't install the update",
    version_unchanged: 'The station came back with its old firmware',
    timeout: 'No progress for 5 minutes',
    charge_too_low: 'The battery was too low',
    job_in_progress: 'Another update was running',
    unknown: 'The station reported a problem',
  },
} as const;
