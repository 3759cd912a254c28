import { ParapetBackground } from '../../../modules/parapet-background';
import type { NotificationAction, Notifier } from '../notifier';
import { backgroundTasks } from './background-tasks';

/** Its payload's `action` is the pressed action as JSON. See ActionIntents.kt. */
const ACTION_TASK = 'notification-action';

export const notifier: Notifier = {
  show: (notification) => ParapetBackground.showNotification(JSON.stringify(notification)),
  cancel: (id) => ParapetBackground.cancelNotification(id),
  listShownIds: () => ParapetBackground.listNotificationIds(),
  onAction(handleAction) {
    backgroundTasks.registerTask(ACTION_TASK, ({ action = '' }) => {
      const { name, payload } = JSON.parse(action) as NotificationAction;
      return handleAction(name, payload);
    });
  },
};
