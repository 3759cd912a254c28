import { about } from './about';
import { auditor } from './auditor';
import { common } from './common';
import { errors } from './errors';
import { exclusions } from './exclusions';
import { fileBrowser } from './file-browser';
import { fileRecovery } from './file-recovery';
import { firewall } from './firewall';
import { format } from './format';
import { home } from './home';
import { license } from './license';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { parentalControl } from './parental-control';
import { permissions } from './permissions';
import { quarantine } from './quarantine';
import { reasons } from './reasons';
import { scan } from './scan';
import { scanner } from './scanner';
import { settings } from './settings';
import { signIn } from './sign-in';
import { statistics } from './statistics';
import { storageDamage } from './storage-damage';
import { threats } from './threats';
import { unlockAssistant } from './unlock-assistant';
import { updates } from './updates';
import { urlFilter } from './url-filter';

export const en = {
  about,
  auditor,
  common,
  errors,
  exclusions,
  fileBrowser,
  fileRecovery,
  firewall,
  format,
  home,
  license,
  notifications,
  onboarding,
  parentalControl,
  permissions,
  quarantine,
  reasons,
  scan,
  scanner,
  settings,
  signIn,
  statistics,
  storageDamage,
  threats,
  unlockAssistant,
  updates,
  urlFilter,
};
