import { ParapetAccessibility } from '../../../modules/parapet-accessibility';
import type { Overlay, ShownOverlay } from '../overlay';

let current: ShownOverlay | null = null;

export const overlay: Overlay = {
  show: (request) => ParapetAccessibility.showOverlay(JSON.stringify(request)),
  hide: (featureName) => ParapetAccessibility.hideOverlay(featureName),
  runCoverAction: () => ParapetAccessibility.runCoverAction(),
  // `useSyncExternalStore` needs the same object for as long as the request is the same.
  getCurrent() {
    const latest: ShownOverlay | null = JSON.parse(
      ParapetAccessibility.getCurrentOverlay() ?? 'null',
    );
    if (latest?.id !== current?.id) {
      current = latest;
    }
    return current;
  },
  onChange(listener) {
    const subscription = ParapetAccessibility.addListener('onOverlayChange', listener);
    return () => subscription.remove();
  },
  reportDrawn: (id) => ParapetAccessibility.reportOverlayDrawn(id),
};
