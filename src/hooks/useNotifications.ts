import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import type { NotificationPermission } from '../native/NativeServices';
import {
  listNotifications,
  type Notification,
} from '../networking/generated/server';
import { NOTIFICATIONS_KEY } from '../runtime/NotificationInbox';
import { useRuntime } from '../runtime/RuntimeContext';

/** Past notifications, newest first. */
export function useNotifications(): UseInfiniteQueryResult<Notification[]> {
  const { serverClient } = useRuntime();
  return useInfiniteQuery({
    queryKey: NOTIFICATIONS_KEY,
    queryFn: ({ pageParam }) =>
      listNotifications({ cursor: pageParam }, serverClient),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.notifications),
  });
}

export function useHasUnreadNotifications(): boolean {
  return useStore(
    useRuntime().notificationInbox.store,
    inbox => inbox.hasUnread,
  );
}

/** Marks every notification as read for as long as `isListShown` is true. */
export function useMarkNotificationsRead(isListShown: boolean): void {
  const { notificationInbox } = useRuntime();
  const hasUnread = useHasUnreadNotifications();
  useEffect(() => {
    if (isListShown && hasUnread) {
      notificationInbox.store.setState({ hasUnread: false });
    }
  }, [isListShown, hasUnread, notificationInbox]);
}

/** Calls `onBlocked` with each new notification that the system did not display. */
export function useBlockedNotifications(
  onBlocked: (notification: Notification) => void,
): void {
  const { notificationInbox } = useRuntime();
  const handleBlocked = useEffectEvent(onBlocked);
  useEffect(
    () =>
      notificationInbox.subscribeToBlocked(notification =>
        handleBlocked(notification),
      ),
    [notificationInbox],
  );
}

export function useNotificationPermission(): {
  permission: NotificationPermission | null;
  requestPermission: () => Promise<void>;
} {
  const { store, requestPermission } = useRuntime().notificationAccess;
  return {
    permission: useStore(store, state => state.permission),
    requestPermission,
  };
}
