import { ParapetFirewall } from '../../../modules/parapet-firewall';
import type { Firewall } from '../firewall';

export const firewall: Firewall = {
  setConfiguration: (configuration) =>
    ParapetFirewall.setConfiguration(JSON.stringify(configuration)),
  getState: () => ParapetFirewall.getState(),
  onStateChange(listener) {
    const subscription = ParapetFirewall.addListener('onStateChange', listener);
    return () => subscription.remove();
  },
  resume: () => ParapetFirewall.resume(),
  listConnections: () => ParapetFirewall.listConnections(),
  listSharedUidGroups: () => ParapetFirewall.listSharedUidGroups(),
  readBatch: () => ParapetFirewall.readBatch(),
  acknowledgeBatch: (batchId) => ParapetFirewall.acknowledgeBatch(batchId),
  onJournalChange(listener) {
    const subscription = ParapetFirewall.addListener('onJournalChange', listener);
    return () => subscription.remove();
  },
};
