/** Every physical network that is not cellular, such as Ethernet, counts as `wifi`. */
export type NetworkType = 'wifi' | 'mobile';

/**
 * An inclusive range. Each bound is a big-endian number in lowercase hexadecimal: 8 digits for IPv4,
 * 32 for IPv6.
 */
export interface AddressRange {
  first: string;
  last: string;
}

/** An inclusive range within 1 to 65535. */
export interface PortRange {
  first: number;
  last: number;
}

export interface CompiledRule {
  id: string;
  /** Null applies the rule to all apps. */
  packageName: string | null;
  action: 'allow' | 'block';
  addresses: AddressRange;
  /** Remote ports. Null matches every port. */
  ports: PortRange | null;
  direction: 'in' | 'out' | 'both';
}

export interface NetworkSwitches {
  packageName: string;
  isWifiAllowed: boolean;
  isMobileAllowed: boolean;
}

/** docs/firewall-relay.md defines how a flow's verdict follows from this. */
export interface FirewallConfiguration {
  isEnabled: boolean;
  /** In evaluation order. */
  rules: CompiledRule[];
  /** An app without an entry may use both networks. */
  switches: NetworkSwitches[];
}

export type FirewallState =
  | { status: 'off' }
  | { status: 'starting' }
  /** `network` is null while the device is offline. */
  | { status: 'running'; network: NetworkType | null }
  /** Another VPN has the slot, or the user disconnected ours in Android's settings. */
  | { status: 'paused' }
  /** The `vpn` permission is missing. Request it, then call `resume`. */
  | { status: 'consentNeeded' }
  /** The tunnel is closed and traffic flows unfiltered. `detail` is technical English. */
  | { status: 'failed'; detail: string };

/** One TCP connection or UDP flow. */
export interface Connection {
  /** Unique across restarts. A live connection and its log row have the same id. */
  id: string;
  /** The alphabetically first package of the owner's UID. Null if the owner is unknown. */
  packageName: string | null;
  protocol: 'tcp' | 'udp';
  /** Dotted decimal, or IPv6 in the form of RFC 5952. */
  remoteAddress: string;
  remotePort: number;
  /** The name whose DNS answer last held `remoteAddress`. */
  hostName: string | null;
  network: NetworkType;
  verdict: 'allowed' | 'blocked';
  /** The deciding rule. Null with `blocked` means the app's switch for `network`. */
  ruleId: string | null;
  /** Payload bytes, without headers and retransmissions. */
  bytesIn: number;
  bytesOut: number;
  /** Milliseconds since the Unix epoch. */
  startedAt: number;
}

/** Bytes to add to a total. They include the traffic of connections that are still open. */
export interface TrafficCount {
  /** The local date, as YYYY-MM-DD. */
  day: string;
  packageName: string | null;
  network: NetworkType;
  bytesIn: number;
  bytesOut: number;
}

export interface JournalBatch {
  /** Unique across restarts. */
  id: string;
  /**
   * Each id occurs once in a batch. A long connection occurs in a later batch again, with its final
   * byte counts: replace the stored row.
   */
  connections: Connection[];
  trafficCounts: TrafficCount[];
}

export interface Firewall {
  /**
   * Stores the configuration, applies it to open flows too, and starts or stops the VPN. It does not
   * end a pause, because that would disconnect the other VPN, unless `isEnabled` changes to true.
   */
  setConfiguration(configuration: FirewallConfiguration): Promise<void>;
  getState(): Promise<FirewallState>;
  /** Returns a function that removes the listener. */
  onStateChange(listener: (state: FirewallState) => void): () => void;
  /** Starts an enabled firewall that is paused, failed or waiting for consent. */
  resume(): Promise<void>;
  /** The open flows that relay traffic. Empty unless the firewall is running. */
  listConnections(): Promise<Connection[]>;
  /** Each group holds the sorted names of two or more packages that Android cannot tell apart. */
  listSharedUidGroups(): Promise<string[][]>;
  /**
   * Returns the oldest unacknowledged batch, or null. The same id and content are returned until
   * `acknowledgeBatch`, also after a crash. For exactly-once delivery, store the batch and its id in one
   * transaction, and only acknowledge a batch whose id equals the last stored one.
   */
  readBatch(): Promise<JournalBatch | null>;
  /** Deletes the batch. An id that is already acknowledged is ignored. */
  acknowledgeBatch(batchId: string): Promise<void>;
  /** A hint that `readBatch` has data, sent within 5 s of traffic. Returns a function that removes the listener. */
  onJournalChange(listener: () => void): () => void;
}
