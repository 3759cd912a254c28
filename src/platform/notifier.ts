import type { TaskPayload } from './background-tasks';

/** `threats` interrupts the user, `updates` makes a sound, and `status` is silent. */
export type NotificationChannel = 'threats' | 'updates' | 'status';

export interface NotificationAction {
  name: string;
  payload: TaskPayload;
  /** Whether the press also brings the app to the foreground. */
  opensApp: boolean;
}

export interface NotificationButton extends NotificationAction {
  label: string;
}

export interface NotificationContent {
  title: string;
  text: string;
  pressAction: NotificationAction;
  /** Android shows at most three. */
  buttons: NotificationButton[];
  /** From 0 to 100. */
  progressPercent?: number;
}

export interface Notification extends NotificationContent {
  id: string;
  channel: NotificationChannel;
  /** Replaces a shown notification without alerting again. */
  isQuietUpdate?: boolean;
}

export interface Notifier {
  /** Replaces the notification with the same id. Shows nothing without the `notifications` permission. */
  show(notification: Notification): void;
  cancel(id: string): void;
  /** Includes the notifications of earlier processes. */
  listShownIds(): Promise<string[]>;
  /** Sets the one handler of presses on notifications and the widget. It runs as a headless task and must not reject. */
  onAction(handleAction: (name: string, payload: TaskPayload) => Promise<void>): void;
}
