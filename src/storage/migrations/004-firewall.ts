export const FIREWALL_MIGRATION = `
  CREATE TABLE firewall_log (
    id TEXT NOT NULL UNIQUE,
    package_name TEXT,
    protocol TEXT NOT NULL,
    remote_address TEXT NOT NULL,
    remote_address_hex TEXT,
    remote_port INTEGER NOT NULL,
    host_name TEXT,
    network TEXT NOT NULL,
    verdict TEXT NOT NULL,
    rule_id TEXT,
    bytes_in INTEGER NOT NULL,
    bytes_out INTEGER NOT NULL,
    at INTEGER NOT NULL
  );
  -- Holds the filtered columns, so that a search reads only the rows that match.
  CREATE INDEX firewall_log_by_time
    ON firewall_log (at, verdict, network, remote_address_hex, remote_address, host_name);
  CREATE INDEX firewall_log_by_package ON firewall_log (package_name, at);

  CREATE TABLE firewall_traffic (
    day TEXT NOT NULL,
    package_name TEXT NOT NULL,
    bytes_in INTEGER NOT NULL,
    bytes_out INTEGER NOT NULL,
    blocked_count INTEGER NOT NULL,
    PRIMARY KEY (day, package_name)
  ) WITHOUT ROWID;

  CREATE TABLE firewall_journal (last_batch_id TEXT);
  INSERT INTO firewall_journal VALUES (NULL)
`;
