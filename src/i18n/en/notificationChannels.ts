export const notificationChannels = {
  critical: 'Urgent alerts',
  warning: 'Warnings',
  info: 'Status updates',
  monitoring: 'Background monitoring',
} as const;
