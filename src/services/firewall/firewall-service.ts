import type { Connection, FirewallState, NetworkType } from '../../platform/firewall';
import { createSerialJob } from '../background/serial-job';
import type { ServiceContext } from '../service-context';
import { type AppGroup, groupApps } from './app-groups';
import { createJournal } from './journal';
import { pickRuleFile, shareRuleFile } from './rule-transfer';
import {
  type ImportMode,
  importRuleSet,
  moveRule,
  putRule,
  type Rule,
  type RuleContent,
  type RuleSet,
  setNetworkAllowed,
} from './rules';
import { createSettingsStore, type SettingsSnapshot } from './settings-store';
import { createTrafficLog, type TrafficLog } from './traffic-log';

export interface FirewallService extends Pick<TrafficLog, 'listHistory' | 'getSummary'> {
  readSettings(): Promise<SettingsSnapshot>;
  getState(): Promise<FirewallState>;
  /** Turning it on asks for the VPN permission. After a refusal, the state is `consentNeeded`. */
  setEnabled(isEnabled: boolean): Promise<void>;
  /** Asks for the VPN permission if it is missing. Disconnects another VPN. */
  resumeFirewall(): Promise<void>;
  setNetworkAllowed(
    packageNames: readonly string[],
    network: NetworkType,
    isAllowed: boolean,
  ): Promise<void>;
  /** See `putRule`. Rejects with `RuleLimitError`. */
  saveRule(rule: Rule | RuleContent, beforeId?: string): Promise<void>;
  deleteRule(ruleId: string): Promise<void>;
  moveRule(ruleId: string, neighborId: string): Promise<void>;
  exportRules(): Promise<void>;
  pickRuleFile(): Promise<RuleSet | null>;
  /** The only change that is accepted while the settings are unreadable. Rejects with `RuleLimitError`. */
  importRules(ruleSet: RuleSet, mode: ImportMode): Promise<void>;
  listApps(): Promise<AppGroup[]>;
  /** Newest first. */
  listLiveConnections(): Promise<Connection[]>;
  drainJournal(): Promise<void>;
  /** Sends the stored settings to native code. */
  syncConfiguration(): Promise<void>;
  /** Never rejects: failures are logged. */
  start(): Promise<void>;
}

export function createFirewallService(context: ServiceContext): FirewallService {
  const { platform, database, changes, logs } = context;
  const { firewall, permissions, logger } = platform;
  const journal = createJournal(context);
  const trafficLog = createTrafficLog(database, platform.clock);
  const { readSettings, updateSettings, syncConfiguration } = createSettingsStore(
    context,
    trafficLog.getLastRuleNumber,
  );

  const drainJob = createSerialJob(
    logger,
    'Cannot store the firewall journal',
    journal.drainJournal,
  );
  const pruneJob = createSerialJob(logger, 'Cannot prune the firewall log', journal.pruneHistory);
  const consentJob = createSerialJob(logger, 'Cannot resume the firewall', async () => {
    const { status } = await firewall.getState();
    if (status === 'consentNeeded' && (await permissions.getStatus('vpn')) === 'granted') {
      await firewall.resume();
    }
  });

  logs.addClearHandler(journal.clearHistory);

  async function resumeFirewall(): Promise<void> {
    if ((await permissions.request('vpn')) === 'granted') {
      await firewall.resume();
    }
    changes.publishChange('permissions');
  }

  return {
    readSettings,
    resumeFirewall,
    syncConfiguration,
    getState: () => firewall.getState(),
    listHistory: trafficLog.listHistory,
    getSummary: trafficLog.getSummary,
    drainJournal: journal.drainJournal,

    async setEnabled(isEnabled) {
      await updateSettings((settings) => ({ ...settings, isEnabled }));
      if (isEnabled) {
        await resumeFirewall();
      }
    },
    setNetworkAllowed: (packageNames, network, isAllowed) =>
      updateSettings((settings) => setNetworkAllowed(settings, packageNames, network, isAllowed)),
    saveRule: (rule, beforeId) => updateSettings((settings) => putRule(settings, rule, beforeId)),
    deleteRule: (ruleId) =>
      updateSettings((settings) => ({
        ...settings,
        rules: settings.rules.filter(({ id }) => id !== ruleId),
      })),
    moveRule: (ruleId, neighborId) =>
      updateSettings((settings) => moveRule(settings, ruleId, neighborId)),

    exportRules: async () => shareRuleFile(platform, await readSettings()),
    pickRuleFile: () => pickRuleFile(platform),
    importRules: (ruleSet, mode) =>
      updateSettings((settings) => importRuleSet(settings, ruleSet, mode), {
        replacesUnreadable: true,
      }),

    listApps: async () =>
      groupApps(...(await Promise.all([platform.apps.listApps(), firewall.listSharedUidGroups()]))),
    listLiveConnections: async () =>
      (await firewall.listConnections()).sort((left, right) => right.startedAt - left.startedAt),

    async start() {
      firewall.onStateChange(() => changes.publishChange('firewall'));
      firewall.onJournalChange(drainJob.request);
      changes.subscribe((topic) => {
        if (topic === 'permissions') {
          consentJob.request();
        }
      });
      platform.lifecycle.onForegroundChange((isInForeground) => {
        if (isInForeground) {
          changes.publishChange('firewall-apps');
          pruneJob.request();
          drainJob.request();
        }
      });
      await pruneJob.run();
      // A long journal must not delay the first screen.
      drainJob.request();
    },
  };
}
