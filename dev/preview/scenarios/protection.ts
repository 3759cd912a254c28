import { millisecondsInDay } from 'date-fns/constants';

import { PERMISSION_NAMES } from '../../../src/platform/permissions';
import { combineSteps, type Scenario } from './scenario';
import {
  addMalwareFile,
  checkForUpdate,
  completeOnboarding,
  goOffline,
  runQuickScan,
  setUpDevice,
  signIn,
} from './steps';

export const protectionScenarios: Record<string, Scenario> = {
  'never-scanned': setUpDevice,
  protected: combineSteps(setUpDevice, runQuickScan),
  'at-risk': combineSteps(setUpDevice, addMalwareFile, runQuickScan),
  outdated: combineSteps(
    setUpDevice,
    runQuickScan,
    goOffline,
    async ({ device }) => device.clock.skipTime(4 * millisecondsInDay),
    checkForUpdate,
  ),
  downloading: combineSteps(setUpDevice, runQuickScan, async ({ services }) =>
    // The stand-in's payload arrives in one chunk, so a real download has no intermediate percent.
    services.updater.state.setState({ phase: 'downloading', percent: 42 }, true),
  ),
  'no-database': combineSteps(
    completeOnboarding,
    async ({ api }) => {
      api.state.threatDbReleases = [];
    },
    signIn,
    checkForUpdate,
  ),
  'no-permission': combineSteps(setUpDevice, async ({ device }) => {
    device.lifecycle.setForeground(false);
    PERMISSION_NAMES.forEach((name) => device.permissions.setStatus(name, 'denied'));
    device.lifecycle.setForeground(true);
  }),
};
