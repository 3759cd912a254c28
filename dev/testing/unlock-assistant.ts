import { LOCKER_FEATURE } from '../../src/platform/locker-monitor';
import {
  type AssistantStep,
  readStep,
} from '../../src/services/locker-detection/assistant-request';
import { HOME_SETTLE_MS } from '../../src/services/locker-detection/unlock-assistant';
import { performUnlockGesture } from '../stand-ins/locker/test-locker';
import type { TestApp } from './test-app';

/** Null while the Unlock Assistant is closed. */
export function readShownStep({ device }: TestApp): AssistantStep | null {
  const request = device.overlay.getCurrent();
  return request?.featureName === LOCKER_FEATURE ? readStep(request) : null;
}

/** Lets the tasks of each press run to their end. */
export async function pressHome({ device }: TestApp, pressCount = 1): Promise<void> {
  for (let index = 0; index < pressCount; index += 1) {
    device.screen.pressHome();
    await device.clock.advance(0);
    await device.clock.advance(HOME_SETTLE_MS);
  }
}

export async function performGesture({ device }: TestApp): Promise<void> {
  performUnlockGesture(device);
  await device.clock.advance(0);
}
