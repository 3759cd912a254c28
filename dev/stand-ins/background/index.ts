import type { Clock } from '../../../src/platform/clock';
import { DEVICE_STATE_TASK } from '../../../src/platform/protection-service';
import type { Widget, WidgetContent } from '../../../src/platform/widget';
import type { SimulatedLifecycle } from '../app-lifecycle';
import type { SimulatedPermissions } from '../permissions';
import { createBackgroundTasks, type SimulatedBackgroundTasks } from './background-tasks';
import type { ChangeSource } from './change-source';
import { createConditions, type SimulatedConditions } from './device-conditions';
import { createNotifier, type RecordingNotifier } from './notifier';
import { createProtectionService, type SimulatedProtectionService } from './protection-service';

export interface SimulatedWidget extends Widget {
  readContent(): WidgetContent | null;
}

export interface BackgroundStandIns {
  backgroundTasks: SimulatedBackgroundTasks;
  conditions: SimulatedConditions;
  notifier: RecordingNotifier;
  protectionService: SimulatedProtectionService;
  widget: SimulatedWidget;
}

interface BackgroundOptions {
  clock: Clock;
  lifecycle: SimulatedLifecycle;
  permissions: SimulatedPermissions;
  /** Default: nothing ever changes. */
  source?: ChangeSource;
  onChange?: () => void;
}

const EMPTY_SOURCE: ChangeSource = {
  takeEvents: () => [],
  listChangesSince: () => [],
  subscribe: () => () => {},
};

export function createBackgroundStandIns({
  clock,
  lifecycle,
  permissions,
  source = EMPTY_SOURCE,
  onChange = () => {},
}: BackgroundOptions): BackgroundStandIns {
  let widgetContent: WidgetContent | null = null;
  const backgroundTasks = createBackgroundTasks(
    clock,
    () => conditions.readFacts().network === 'wifi',
  );
  const { runTask } = backgroundTasks;
  const conditions = createConditions(() => {
    backgroundTasks.reevaluateTriggers();
    void runTask(DEVICE_STATE_TASK);
    onChange();
  });

  return {
    backgroundTasks,
    conditions,
    notifier: createNotifier({
      isPermitted: () => permissions.readStatus('notifications') === 'granted',
      openApp: () => lifecycle.setForeground(true),
      onChange,
    }),
    protectionService: createProtectionService({ clock, source, runTask, onChange }),
    widget: {
      readContent: () => widgetContent,
      setContent(content) {
        widgetContent = content;
        onChange();
      },
    },
  };
}
