import { AppRegistry } from 'react-native';

import { ParapetBackground } from '../../../modules/parapet-background';
import type { BackgroundTasks } from '../background-tasks';

export const backgroundTasks: BackgroundTasks = {
  registerTask: (name, runTask) => AppRegistry.registerHeadlessTask(name, () => runTask),
  startTask: (name, payload, timeoutMs) => ParapetBackground.startTask(name, payload, timeoutMs),
  scheduleTask: (name, { startAt, network }) =>
    ParapetBackground.scheduleTask(name, startAt, network ?? null),
  cancelScheduledTask: (name) => ParapetBackground.cancelScheduledTask(name),
};
