import type { Clock } from '../../../src/platform/clock';
import type {
  Connection,
  Firewall,
  FirewallConfiguration,
  FirewallState,
  JournalBatch,
  NetworkType,
} from '../../../src/platform/firewall';
import { formatAddress, parseAddress } from '../../../src/services/firewall/target';
import { getDayKey } from '../../../src/services/statistics/daily-counters';
import type { SimulatedConditions } from '../background/device-conditions';
import { createEmitter } from '../emitter';
import type { SimulatedPermissions } from '../permissions';
import { decideVerdict } from './decide-verdict';

/** What native code keeps while JavaScript is not running. */
export interface FirewallRecord {
  configuration: FirewallConfiguration;
  /** Why an enabled firewall does not run. */
  interruption: FirewallState | null;
  openConnections: Connection[];
  batches: JournalBatch[];
  sharedUidGroups: string[][];
  nextId: number;
}

type ConnectionRequest = Pick<Connection, 'packageName' | 'remoteAddress'> &
  Partial<
    Pick<Connection, 'remotePort' | 'protocol' | 'hostName' | 'bytesIn' | 'bytesOut' | 'startedAt'>
  >;

export interface SimulatedFirewall extends Firewall {
  readonly record: FirewallRecord;
  readState(): FirewallState;
  /** Simulates a connection, which stays open if it is allowed. Returns whether it is. No socket is opened. */
  openConnection(request: ConnectionRequest): boolean;
  closeConnections(): void;
  /** Simulates another VPN that takes the slot, or a failure of the relay. */
  interruptTunnel(state: Extract<FirewallState, { status: 'paused' | 'failed' }>): void;
  /** Applies a change of the network or of the VPN consent. */
  refreshState(): void;
  removeListeners(): void;
}

interface FirewallOptions {
  clock: Clock;
  conditions: SimulatedConditions;
  permissions: SimulatedPermissions;
  record?: FirewallRecord;
  onChange?: () => void;
}

export function createFirewallRecord(): FirewallRecord {
  return {
    configuration: { isEnabled: false, rules: [], switches: [] },
    interruption: null,
    openConnections: [],
    batches: [],
    sharedUidGroups: [],
    nextId: 1,
  };
}

function encodeAddress(text: string): string {
  const address = parseAddress(text);
  if (!address.isValid) {
    throw new Error(`remoteAddress "${text}" is not an IP address: ${address.problem}`);
  }
  return address.value;
}

export function createFirewall({
  clock,
  conditions,
  permissions,
  record = createFirewallRecord(),
  onChange = () => {},
}: FirewallOptions): SimulatedFirewall {
  const stateChanges = createEmitter<FirewallState>();
  const journalChanges = createEmitter();
  const getNetwork = (): NetworkType => conditions.readFacts().network;
  let lastNetwork = getNetwork();

  function readState(): FirewallState {
    return record.configuration.isEnabled
      ? (record.interruption ?? { status: 'running', network: getNetwork() })
      : { status: 'off' };
  }

  function appendBatch(content: Omit<JournalBatch, 'id'>): void {
    record.batches.push({ id: `batch-${record.nextId++}`, ...content });
    journalChanges.emit();
    onChange();
  }

  function evaluateConnection({
    packageName,
    remoteAddress,
    remotePort,
  }: Pick<Connection, 'packageName' | 'remoteAddress' | 'remotePort'>): Pick<
    Connection,
    'verdict' | 'ruleId' | 'network'
  > {
    const packageNames =
      packageName === null
        ? []
        : (record.sharedUidGroups.find((group) => group.includes(packageName)) ?? [packageName]);
    const network = getNetwork();
    const { action, ruleId } = decideVerdict(
      { ...record.configuration, exemptPackageName: 'app.parapet', nat64Prefix: null },
      { packageNames, address: encodeAddress(remoteAddress), port: remotePort, network },
    );
    return { verdict: action === 'allow' ? 'allowed' : 'blocked', ruleId, network };
  }

  function applyState(): void {
    const state = readState();
    const connections =
      state.status === 'running'
        ? record.openConnections.map((connection) => ({
            ...connection,
            ...evaluateConnection(connection),
          }))
        : [];
    record.openConnections = connections.filter(({ verdict }) => verdict === 'allowed');
    const blockedConnections = connections.filter(({ verdict }) => verdict === 'blocked');
    if (blockedConnections.length > 0) {
      appendBatch({ connections: blockedConnections, trafficCounts: [] });
    }
    stateChanges.emit(state);
    onChange();
  }

  function startTunnel(): void {
    record.interruption =
      permissions.readStatus('vpn') === 'granted' ? null : { status: 'consentNeeded' };
  }

  return {
    record,
    readState,
    getState: async () => readState(),
    onStateChange: stateChanges.subscribe,
    onJournalChange: journalChanges.subscribe,
    listConnections: async () => [...record.openConnections],
    listSharedUidGroups: async () => record.sharedUidGroups,
    readBatch: async () => record.batches[0] ?? null,
    async acknowledgeBatch(batchId) {
      record.batches = record.batches.filter(({ id }) => id !== batchId);
    },
    async setConfiguration(configuration) {
      if (!record.configuration.isEnabled) {
        startTunnel();
      }
      record.configuration = configuration;
      applyState();
    },
    async resume() {
      startTunnel();
      applyState();
    },

    openConnection(request) {
      if (readState().status !== 'running') {
        return true;
      }
      const { packageName, remotePort = 443, startedAt = clock.getWallTime() } = request;
      const remoteAddress = formatAddress(encodeAddress(request.remoteAddress));
      const decision = evaluateConnection({ packageName, remoteAddress, remotePort });
      const isAllowed = decision.verdict === 'allowed';
      const { bytesIn = 0, bytesOut = 0 } = isAllowed ? request : {};
      const connection: Connection = {
        id: `connection-${record.nextId++}`,
        protocol: request.protocol ?? 'tcp',
        hostName: request.hostName ?? null,
        packageName,
        remoteAddress,
        remotePort,
        bytesIn,
        bytesOut,
        startedAt,
        ...decision,
      };
      if (isAllowed) {
        record.openConnections.push(connection);
      }
      const day = getDayKey(startedAt);
      appendBatch({
        connections: [connection],
        trafficCounts: [{ day, packageName, network: decision.network, bytesIn, bytesOut }],
      });
      return isAllowed;
    },
    closeConnections() {
      record.openConnections = [];
      onChange();
    },
    interruptTunnel(state) {
      record.interruption = state;
      applyState();
    },
    refreshState() {
      if (readState().status === 'running' && permissions.readStatus('vpn') !== 'granted') {
        // Android reports a revoked consent like another VPN's start.
        record.interruption = { status: 'paused' };
        applyState();
      } else if (getNetwork() !== lastNetwork) {
        lastNetwork = getNetwork();
        applyState();
      }
    },
    removeListeners() {
      stateChanges.removeListeners();
      journalChanges.removeListeners();
    },
  };
}
