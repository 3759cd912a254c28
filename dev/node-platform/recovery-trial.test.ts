import { runRecoveryTrial } from './recovery-trial';

const TIMEOUT_MS = 300_000;

it.each(['in_place', 'rename'] as const)(
  'alerts within 20 of 1,000 real files overwritten in mode %s, and restores each byte for byte',
  async (mode) => {
    const { alertFileCount, recoveredCount } = await runRecoveryTrial(1000, mode);

    expect(alertFileCount).toBeLessThanOrEqual(20);
    expect(recoveredCount).toBe(1000);
  },
  TIMEOUT_MS,
);
