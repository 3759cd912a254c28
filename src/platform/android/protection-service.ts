import { ParapetBackground } from '../../../modules/parapet-background';
import type { ProtectionService } from '../protection-service';

export const protectionService: ProtectionService = {
  start: (configuration) => ParapetBackground.startService(JSON.stringify(configuration)),
  stop: () => ParapetBackground.stopService(),
  isRunning: () => ParapetBackground.isServiceRunning(),
  takeBatches: () => ParapetBackground.takeBatches(),
  acknowledgeBatch: (batchId) => ParapetBackground.acknowledgeBatch(batchId),
  sweepChanges: (since) => ParapetBackground.sweepChanges(since),
};
