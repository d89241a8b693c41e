import dayjs from 'dayjs';

import type { Notification } from '../../networking/generated/server';

export type AlertListItem =
  | { kind: 'day'; key: string; dayStart: number; daysAgo: number }
  | { kind: 'notification'; key: string; notification: Notification };

/** Puts a heading before the notifications of each day on the phone's calendar. They arrive newest first. */
export function groupByDay(
  notifications: Notification[],
  now: number,
): AlertListItem[] {
  const today = dayjs(now).startOf('day');
  return notifications.flatMap((notification, index): AlertListItem[] => {
    const day = dayjs(notification.createdAt).startOf('day');
    const previous = notifications[index - 1];
    const item = {
      kind: 'notification',
      key: notification.id,
      notification,
    } as const;
    if (previous && day.isSame(previous.createdAt, 'day')) {
      return [item];
    }
    return [
      {
        kind: 'day',
        key: day.format(),
        dayStart: day.valueOf(),
        daysAgo: today.diff(day, 'day'),
      },
      item,
    ];
  });
}
