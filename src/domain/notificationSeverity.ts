import type { NotificationType } from '../networking/generated/server';

export type NotificationSeverity = 'critical' | 'warning' | 'info';

const SEVERITIES: Partial<Record<NotificationType, NotificationSeverity>> = {
  criticalTemperature: 'critical',
  lowCharge: 'critical',
  timeToEmpty: 'critical',
  outage: 'critical',
  full: 'info',
  firmwareDone: 'info',
};

/** Every other type is a warning, including one that a newer server adds. */
export function getNotificationSeverity(
  type: NotificationType,
): NotificationSeverity {
  return SEVERITIES[type] ?? 'warning';
}
