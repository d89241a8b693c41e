export const components = {
  back: 'Back',
  menu: 'Menu',
  help: 'Help',
  close: 'Close',
  cancel: 'Cancel',
  retry: 'Retry',
  loading: 'Loading',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  increase: 'Increase {{label}}',
  decrease: 'Decrease {{label}}',
  step: 'Step {{step}} of {{stepCount}}',
  stageStatus: {
    waiting: 'Waiting',
    active: 'In progress',
    done: 'Done',
    failed: 'Failed',
  },
  crash: {
    title: 'Something went wrong',
    message:
      'Wattkeep could not show this screen. Your stations keep running as before.',
  },
} as const;
