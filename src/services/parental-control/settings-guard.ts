/** Parental control refused a change, because the PIN was not entered. */
export class SettingsLockedError extends Error {
  override name = 'SettingsLockedError';
}

export interface SettingsGuard {
  /**
   * Every service operation that weakens protection awaits this first. It asks for the PIN if a screen is open, and
   * otherwise, or if the user declines, rejects with `SettingsLockedError`.
   */
  requireSettingsAccess(): Promise<void>;
  /** Registers a check that every later change must pass. */
  addAccessCheck(isAllowed: () => Promise<boolean>): void;
}

export function createSettingsGuard(): SettingsGuard {
  const checks: (() => Promise<boolean>)[] = [];
  return {
    addAccessCheck: (isAllowed) => void checks.push(isAllowed),
    async requireSettingsAccess() {
      for (const isAllowed of checks) {
        if (!(await isAllowed())) {
          throw new SettingsLockedError('Settings are locked by parental control');
        }
      }
    },
  };
}
