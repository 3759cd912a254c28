import { millisecondsInMinute } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Platform } from '../../platform/platform';
import type { PinResult, PinStore } from './pin-store';

/** After the PIN, changes need no further prompt until this long passes without one, or the app is left. */
export const ACCESS_TIMEOUT_MS = millisecondsInMinute;

/** The side of a PIN request that the screens see. */
export interface PinRequests {
  /** The host that must show the prompt now, or null. */
  promptingHostId: StoreApi<string | null>;
  /** Registers a mounted React root. The latest one shows the prompt. Returns a function that removes it. */
  addHost(hostId: string): () => void;
  submitPin(pin: string): Promise<PinResult>;
  cancelRequest(): void;
}

export interface PinAccess extends PinRequests {
  /** Asks for the PIN unless access is still granted. False if the user declines, or if no screen is open. */
  requestAccess(): Promise<boolean>;
  grantAccess(): void;
  revokeAccess(): void;
}

export function createPinAccess({ clock, lifecycle }: Platform, pins: PinStore): PinAccess {
  const promptingHostId = createStore<string | null>(() => null);
  let hostIds: string[] = [];
  let resolvers: ((isGranted: boolean) => void)[] = [];
  let accessEndsAt = -Infinity;

  function grantAccess(): void {
    if (lifecycle.isInForeground()) {
      accessEndsAt = clock.getElapsedTime() + ACCESS_TIMEOUT_MS;
    }
  }

  function revokeAccess(): void {
    accessEndsAt = -Infinity;
  }

  function settleRequests(isGranted: boolean): void {
    resolvers.forEach((resolve) => resolve(isGranted));
    resolvers = [];
    promptingHostId.setState(null, true);
  }

  lifecycle.onForegroundChange((isInForeground) => {
    if (!isInForeground) {
      revokeAccess();
      settleRequests(false);
    }
  });

  return {
    promptingHostId,
    grantAccess,
    revokeAccess,
    cancelRequest: () => settleRequests(false),

    addHost(hostId) {
      hostIds = [...hostIds, hostId];
      return () => {
        hostIds = hostIds.filter((id) => id !== hostId);
        if (promptingHostId.getState() === hostId) {
          settleRequests(false);
        }
      };
    },

    async requestAccess() {
      if (clock.getElapsedTime() < accessEndsAt) {
        grantAccess();
        return true;
      }
      const hostId = hostIds.at(-1);
      if (hostId === undefined || !lifecycle.isInForeground()) {
        return false;
      }
      return new Promise((resolve) => {
        resolvers.push(resolve);
        promptingHostId.setState(hostId, true);
      });
    },

    async submitPin(pin) {
      const result = await pins.verifyPin(pin);
      // The request may have been cancelled while the hash was computed.
      if (result.type === 'correct' && resolvers.length > 0) {
        grantAccess();
        settleRequests(true);
      }
      return result;
    },
  };
}
