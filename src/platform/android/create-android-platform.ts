import AsyncStorage from '@react-native-async-storage/async-storage';

import { ParapetFiles } from '../../../modules/parapet-files';
import type { Platform } from '../platform';
import { accessibility } from './accessibility';
import { lifecycle } from './app-lifecycle';
import { appLock } from './app-lock';
import { backgroundTasks } from './background-tasks';
import { billing } from './billing';
import { codec } from './binary-codec';
import { browsers } from './browsers';
import { readBuildConfiguration } from './build-configuration';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { conditions } from './device-conditions';
import { readDeviceInfo } from './device-info';
import { documentPicker } from './document-picker';
import { files } from './file-system';
import { firewall } from './firewall';
import { haptics } from './haptics';
import { http } from './http-transport';
import { apps } from './installed-apps';
import { logger } from './logger';
import { notifier } from './notifier';
import { overlay } from './overlay';
import { permissions } from './permissions';
import { protectionService } from './protection-service';
import { createRecoveryStorage } from './recovery-storage';
import { secretHasher } from './secret-hasher';
import { secureStore } from './secure-store';
import { securitySettings } from './security-settings';
import { sharedStorage } from './shared-storage';
import { sharing } from './sharing';
import { createSqlite } from './sqlite';
import { widget } from './widget';
import { zipEntries } from './zip-entries';

export function createAndroidPlatform(): Platform {
  const { databases, quarantine, recovery, cache } = ParapetFiles.createPrivateDirectories();
  return {
    configuration: readBuildConfiguration(),
    device: readDeviceInfo(),
    privateDirectories: { quarantine, cache },
    accessibility,
    appLock,
    apps,
    backgroundTasks,
    billing,
    browsers,
    clipboard,
    clock,
    codec,
    conditions,
    documentPicker,
    files,
    firewall,
    zipEntries,
    haptics,
    http,
    keyValueStore: AsyncStorage,
    lifecycle,
    logger,
    notifier,
    overlay,
    permissions,
    protectionService,
    recoveryStorage: createRecoveryStorage(recovery),
    secretHasher,
    secureStore,
    securitySettings,
    sharedStorage,
    sharing,
    sqlite: createSqlite(databases),
    widget,
  };
}
