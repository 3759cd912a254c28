import type { Overlay, OverlayRequest, ShownOverlay } from '../../../src/platform/overlay';
import { createEmitter } from '../emitter';

/** `left`: the user went elsewhere or the screen went off. `action`: the user chose the cover's action. */
export type CloseReason = 'hidden' | 'left' | 'action';

export interface SimulatedOverlay extends Overlay {
  /** Whether the overlay Activity is in front. */
  isActivityOpen(): boolean;
  /** Whether the native cover is on the display. */
  isCoverShown(): boolean;
  /** Makes the Activity fail to start, which leaves the native cover. */
  setActivityFailure(isFailing: boolean): void;
  /** Another app came to the front. */
  handleLeave(): void;
  /** Returns false if the Activity is not there to take the press. */
  handleBack(): boolean;
  closeAll(): void;
  /** Drops the listeners that JavaScript added. */
  removeListeners(): void;
}

interface OverlayOptions {
  isConnected(): boolean;
  runAction(request: OverlayRequest): void;
  onClose(request: OverlayRequest, reason: CloseReason): void;
  onChange(): void;
}

export function createOverlay(options: OverlayOptions): SimulatedOverlay {
  const changes = createEmitter();
  let requests: ShownOverlay[] = [];
  let nextId = 1;
  let drawnId: number | null = null;
  let isDisplaced = false;
  let isFailing = false;

  const getCurrent = (): ShownOverlay | null => requests[0] ?? null;
  const isActivityOpen = (): boolean => getCurrent() !== null && !isDisplaced && !isFailing;

  function publishChange(): void {
    changes.emit();
    options.onChange();
  }

  function closeRequests(reason: CloseReason, isClosed: (request: ShownOverlay) => boolean): void {
    const closed = requests.filter(isClosed);
    requests = requests.filter((request) => !closed.includes(request));
    closed.forEach((request) => options.onClose(request, reason));
    if (closed.length > 0) {
      publishChange();
    }
  }

  async function runCoverAction(): Promise<void> {
    const request = getCurrent();
    if (request !== null) {
      requests = requests.slice(1);
      options.onClose(request, 'action');
      options.runAction(request);
      publishChange();
    }
  }

  return {
    getCurrent,
    isActivityOpen,
    runCoverAction,
    onChange: changes.subscribe,
    removeListeners: changes.removeListeners,
    isCoverShown: () =>
      getCurrent() !== null && !(isActivityOpen() && drawnId === getCurrent()?.id),
    async show(request) {
      if (!options.isConnected()) {
        return false;
      }
      const previous = requests.find(({ featureName }) => featureName === request.featureName);
      if (JSON.stringify(previous) !== JSON.stringify({ ...request, id: previous?.id })) {
        const others = requests.filter((other) => other !== previous);
        requests = [{ ...request, id: nextId++ }, ...others].sort(
          (a, b) => b.priority - a.priority,
        );
        isDisplaced = false;
        publishChange();
      }
      return true;
    },
    hide: async (name) => closeRequests('hidden', ({ featureName }) => featureName === name),
    reportDrawn(id) {
      drawnId = id;
      options.onChange();
    },
    setActivityFailure(value) {
      isFailing = value;
      options.onChange();
    },
    handleLeave() {
      isDisplaced = true;
      closeRequests('left', ({ isPersistent }) => !isPersistent);
    },
    handleBack() {
      const current = getCurrent();
      if (!isActivityOpen()) {
        return false;
      }
      if (current?.isPersistent) {
        closeRequests('left', (request) => request === current);
      } else {
        void runCoverAction();
      }
      return true;
    },
    closeAll: () => closeRequests('left', () => true),
  };
}
