import type { NotificationAction, NotificationButton } from './notifier';

export interface WidgetContent {
  tone: 'success' | 'warning' | 'danger';
  title: string;
  /** Stays on screen for days, so it must not hold a relative date. */
  text: string;
  pressAction: NotificationAction;
  button: NotificationButton;
}

/** The home-screen widget. Its actions reach the handler of `Notifier.onAction`. */
export interface Widget {
  /** The content is stored, and also applies to widgets that the user adds later. */
  setContent(content: WidgetContent): void;
}
