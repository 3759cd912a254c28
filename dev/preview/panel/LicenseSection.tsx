import { type ReactElement, useState } from 'react';

import { revokeCurrentLicense } from '../scenarios/license';
import type { PreviewSession } from '../session';
import { Section, type SectionProps } from './Section';
import { SelectField } from './SelectField';

const STORE_OPTIONS = [
  { value: 'none', label: 'Not purchased' },
  { value: 'active', label: 'Purchased' },
  { value: 'fail', label: 'Payment fails' },
  { value: 'cancel', label: 'User cancels' },
  { value: 'unavailable', label: 'No store' },
] as const;

async function createDesktopKey({ api, options }: PreviewSession): Promise<string> {
  if (options.serverUrl === null) {
    return api.createDesktopKey();
  }
  const response = await fetch(`${options.serverUrl}/dev/desktop-keys`, { method: 'POST' });
  if (!response.ok) {
    throw new Error(`POST /dev/desktop-keys returned status ${response.status}`);
  }
  return response.json();
}

export function LicenseSection({ session }: SectionProps): ReactElement {
  const { device, options, services } = session;
  const [output, setOutput] = useState('');
  return (
    <Section title="License">
      <SelectField
        label="Store"
        value={device.billing.getMode()}
        options={STORE_OPTIONS}
        onSelect={(mode) => {
          device.billing.setMode(mode);
          services.changes.publishChange('license');
        }}
      />
      <div className="buttons">
        <button
          onClick={() =>
            void createDesktopKey(session).then(setOutput, (error) => setOutput(String(error)))
          }
        >
          Create desktop key
        </button>
        {options.serverUrl === null && (
          <button onClick={() => void revokeCurrentLicense(session)}>Revoke license</button>
        )}
      </div>
      {output && <output>{output}</output>}
    </Section>
  );
}
