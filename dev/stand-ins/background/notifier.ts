import type { Notification, NotificationAction, Notifier } from '../../../src/platform/notifier';

export interface RecordingNotifier extends Notifier {
  /** The argument of each `show`, in call order, also of those that the permission suppressed. */
  readonly showCalls: Notification[];
  /** What the notification shade holds, oldest first. */
  readShown(): Notification[];
  /** Presses a notification, one of its buttons or the widget. Resolves when the handler ends. */
  pressAction(action: NotificationAction): Promise<void>;
}

interface NotifierOptions {
  isPermitted(): boolean;
  openApp(): void;
  onChange(): void;
}

export function createNotifier(options: NotifierOptions): RecordingNotifier {
  const showCalls: Notification[] = [];
  const shown = new Map<string, Notification>();
  let handleAction: Parameters<Notifier['onAction']>[0] = async () => {};

  return {
    showCalls,
    readShown: () => [...shown.values()],
    listShownIds: async () => [...shown.keys()],
    show(notification) {
      showCalls.push(notification);
      if (options.isPermitted()) {
        shown.set(notification.id, notification);
        options.onChange();
      }
    },
    cancel(id) {
      if (shown.delete(id)) {
        options.onChange();
      }
    },
    onAction(handler) {
      handleAction = handler;
    },
    pressAction({ name, payload, opensApp }) {
      if (opensApp) {
        options.openApp();
      }
      return handleAction(name, payload);
    },
  };
}
