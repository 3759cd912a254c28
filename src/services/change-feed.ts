/** A group of stored data. A query's key starts with the topic that invalidates it. */
export type ChangeTopic =
  | 'attack-alert'
  | 'audit'
  | 'available-updates'
  | 'blocked-sites'
  | 'detections'
  | 'devices'
  | 'license'
  | 'exclusions'
  | 'file-recovery'
  | 'firewall'
  | 'firewall-apps'
  | 'firewall-log'
  | 'parental-control'
  | 'permissions'
  | 'quarantine'
  | 'scans'
  | 'statistics'
  | 'threat-db'
  | 'unlock-assistant'
  | 'url-filter';

export interface ChangeFeed {
  publishChange(topic: ChangeTopic): void;
  /** Returns a function that removes the listener. */
  subscribe(listener: (topic: ChangeTopic) => void): () => void;
}

export function createChangeFeed(): ChangeFeed {
  const listeners = new Set<(topic: ChangeTopic) => void>();
  return {
    publishChange(topic) {
      listeners.forEach((listener) => listener(topic));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
