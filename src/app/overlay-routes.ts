import type { ComponentType } from 'react';

import { AppLockScreen } from '../screens/parental-control/AppLockScreen';
import type { OverlayScreenProps } from '../screens/shared/overlay-screen';
import { UnlockAssistantScreen } from '../screens/unlock-assistant/UnlockAssistantScreen';
import { BlockPageScreen } from '../screens/url-filter/BlockPageScreen';

/** The screens that an `OverlayRequest` can name. */
export const OVERLAY_ROUTES: Record<string, ComponentType<OverlayScreenProps>> = {
  BlockPage: BlockPageScreen,
  PinPrompt: AppLockScreen,
  UnlockAssistant: UnlockAssistantScreen,
};
