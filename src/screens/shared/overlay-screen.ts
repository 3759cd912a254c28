import type { ShownOverlay } from '../../platform/overlay';

/** The props of a screen in `OVERLAY_ROUTES`. It is shown over other apps, with no navigator. */
export interface OverlayScreenProps {
  request: ShownOverlay;
}
