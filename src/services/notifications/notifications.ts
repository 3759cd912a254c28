import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TaskPayload } from '../../platform/background-tasks';
import type { NotificationAction, Notifier } from '../../platform/notifier';
import type { Platform } from '../../platform/platform';
import type { TaskHandler, TaskRegistry } from '../background/task-registry';

const OPEN_SCREEN_ACTION = 'open-screen';

export interface ScreenRequest {
  /** A route of the navigator. */
  name: string;
  parameters?: TaskPayload;
}

export interface Notifications extends Omit<Notifier, 'onAction'> {
  /** Call from a feature's factory. The handler runs like a task's: with no screen, after the services have started. */
  addActionHandler(name: string, handler: TaskHandler): void;
  /** The screen that a notification or the widget asked for. The navigator opens it and resets this to null. */
  requestedScreen: StoreApi<ScreenRequest | null>;
}

export function createOpenScreenAction(name: string, parameters?: TaskPayload): NotificationAction {
  const request: ScreenRequest = { name, parameters };
  return {
    name: OPEN_SCREEN_ACTION,
    payload: { request: JSON.stringify(request) },
    opensApp: true,
  };
}

export function createNotifications({ notifier }: Platform, tasks: TaskRegistry): Notifications {
  const requestedScreen = createStore<ScreenRequest | null>(() => null);
  const handlers = new Map<string, TaskHandler>();

  handlers.set(OPEN_SCREEN_ACTION, async ({ request = 'null' }) => {
    requestedScreen.setState(JSON.parse(request) as ScreenRequest | null, true);
  });
  notifier.onAction((name, payload) =>
    tasks.runHandler(name, async () => {
      const handler = handlers.get(name);
      if (handler === undefined) {
        throw new Error(`No handler is registered for notification action "${name}"`);
      }
      await handler(payload);
    }),
  );

  return {
    requestedScreen,
    show: (notification) => notifier.show(notification),
    cancel: (id) => notifier.cancel(id),
    listShownIds: () => notifier.listShownIds(),
    addActionHandler: (name, handler) => void handlers.set(name, handler),
  };
}
