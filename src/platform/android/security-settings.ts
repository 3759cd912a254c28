import { ParapetAuditor } from '../../../modules/parapet-auditor';
import type { SecuritySettings } from '../security-settings';

export const securitySettings: SecuritySettings = {
  readFacts: () => ParapetAuditor.readFacts(),
  listAppGrants: () => ParapetAuditor.listAppGrants(),
  openPage: (page) => ParapetAuditor.openPage(page),
};
