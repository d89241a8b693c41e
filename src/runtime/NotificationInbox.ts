import { getNotificationSeverity } from '../domain/notificationSeverity';
import { Formatter } from '../i18n/Formatter';
import type { Unsubscribe } from '../native/NativeServices';
import type { Notification } from '../networking/generated/server';
import {
  createInboxStore,
  EMPTY_INBOX,
  type InboxStore,
} from '../store/inboxStore';
import type { CoreRuntime } from './Runtime';

/** Longer than the 24 hours for which the server repeats an unacknowledged notification. */
const RECEIPT_RETENTION_MS = 7 * 24 * 60 * 60_000;

/** A notification that arrives later than this states its time, so that its values do not read as current. */
const MAX_DELIVERY_DELAY_MS = 2 * 60_000;

export const NOTIFICATIONS_KEY = ['notifications'];

/** Displays each notification once, and acknowledges only those that the system displayed. */
export class NotificationInbox {
  readonly store: InboxStore;
  private readonly blockedListeners = new Set<
    (notification: Notification) => void
  >();
  /** Notifications are handled in order, so that a repeat finds the receipt of its original. */
  private queue = Promise.resolve();

  constructor(private readonly core: CoreRuntime) {
    this.store = createInboxStore(core.services.keyValueStorage);
  }

  /** Receives the signed-in user's notifications. The returned function also erases them from this phone. */
  start(): Unsubscribe {
    const unsubscribe = this.core.connections.remote.subscribeToMessages(
      message => {
        if (message.type === 'notification') {
          this.enqueue(() => this.handleNotification(message.notification));
        }
      },
    );
    return () => {
      unsubscribe();
      this.enqueue(() => {
        this.store.setState(EMPTY_INBOX);
        return this.core.services.notifications.cancelAll();
      });
    };
  }

  /** Reports each new notification that the system did not display, so that the open app can. */
  subscribeToBlocked(
    listener: (notification: Notification) => void,
  ): Unsubscribe {
    this.blockedListeners.add(listener);
    return () => this.blockedListeners.delete(listener);
  }

  private enqueue(task: () => Promise<void>): void {
    // A notification whose task fails stays unacknowledged, so the server repeats and emails it.
    this.queue = this.queue.then(task).catch(() => undefined);
  }

  private async handleNotification(notification: Notification): Promise<void> {
    const { services, connections, queryClient } = this.core;
    const { id, type, stationId, title } = notification;
    const body = this.formatBody(notification);
    const receipt = this.store
      .getState()
      .receipts.find(other => other.id === id);
    const isDisplayed =
      receipt?.isDisplayed ||
      (await services.notifications.display({
        id,
        stationId,
        title,
        body,
        severity: getNotificationSeverity(type),
      }));

    this.storeReceipt(id, isDisplayed);
    if (isDisplayed) {
      connections.remote.acknowledgeNotification(id);
    }
    if (!receipt) {
      this.store.setState({ hasUnread: true });
      void queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY });
      if (!isDisplayed) {
        this.blockedListeners.forEach(listener =>
          listener({ ...notification, body }),
        );
      }
    }
  }

  private formatBody({ body, createdAt }: Notification): string {
    if (Date.now() - Date.parse(createdAt) <= MAX_DELIVERY_DELAY_MS) {
      return body;
    }
    const { i18n, services, preferencesStore } = this.core;
    const formatter = new Formatter(
      i18n.t,
      services.device.getLanguageTag(),
      preferencesStore.getState().temperatureUnit,
    );
    const time = formatter.formatDate(createdAt, {
      weekday: 'short',
      hour: 'numeric',
      minute: '2-digit',
    });
    return i18n.t('alerts.delayedBody', { time, body });
  }

  private storeReceipt(id: string, isDisplayed: boolean): void {
    const now = Date.now();
    this.store.setState(({ receipts }) => ({
      receipts: [
        ...receipts.filter(
          other =>
            other.id !== id && now - other.receivedAt < RECEIPT_RETENTION_MS,
        ),
        { id, receivedAt: now, isDisplayed },
      ],
    }));
  }
}
