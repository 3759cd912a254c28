import { type ReactElement, useId, useState } from 'react';

import { parseAddress } from '../../../src/services/firewall/target';
import { Section, type SectionProps } from './Section';
import { SelectField } from './SelectField';

const NETWORK_OPTIONS = [
  { value: 'wifi', label: 'Wi-Fi' },
  { value: 'mobile', label: 'Mobile data' },
] as const;

const PORT_OPTIONS = [443, 80, 53, 8080].map((value) => ({ value, label: String(value) }));

/** Connections are simulated: no socket is opened. */
export function FirewallSection({ session }: SectionProps): ReactElement {
  const { apps, conditions, firewall } = session.device;
  const addressId = useId();
  const [packageName, setPackageName] = useState<string | null>(
    apps.readApps()[0]?.packageName ?? null,
  );
  const [address, setAddress] = useState('203.0.113.5');
  const [remotePort, setRemotePort] = useState(443);
  const [result, setResult] = useState('');

  function openConnection(): void {
    const remoteAddress = address.trim();
    if (!parseAddress(remoteAddress).isValid) {
      setResult('Not an IP address');
      return;
    }
    const isAllowed = firewall.openConnection({
      packageName,
      remoteAddress,
      remotePort,
      bytesIn: 48_000,
      bytesOut: 2100,
    });
    setResult(isAllowed ? 'Connected' : 'Connection refused');
  }

  return (
    <Section title="Connections">
      <SelectField
        label="Connected by"
        value={conditions.readFacts().network}
        options={NETWORK_OPTIONS}
        onSelect={(network) => conditions.setFacts({ network })}
      />
      <SelectField
        label="Connecting app"
        value={packageName}
        options={[
          ...apps.readApps().map((app) => ({ value: app.packageName, label: app.label })),
          { value: null, label: 'Unknown app' },
        ]}
        onSelect={setPackageName}
      />
      <div className="field">
        <label htmlFor={addressId}>Remote address</label>
        <input id={addressId} value={address} onChange={({ target }) => setAddress(target.value)} />
      </div>
      <SelectField
        label="Remote port"
        value={remotePort}
        options={PORT_OPTIONS}
        onSelect={setRemotePort}
      />
      <div className="buttons">
        <button onClick={openConnection}>Connect</button>
        <button onClick={firewall.closeConnections}>Close connections</button>
        <button onClick={() => firewall.interruptTunnel({ status: 'paused' })}>
          Start another VPN
        </button>
        <button onClick={() => firewall.interruptTunnel({ status: 'failed', detail: 'Simulated' })}>
          Fail the relay
        </button>
      </div>
      <p role="status">{result}</p>
    </Section>
  );
}
