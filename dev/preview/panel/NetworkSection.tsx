import type { ReactElement } from 'react';

import { Section, type SectionProps } from './Section';
import { SelectField } from './SelectField';

const FAILURE_OPTIONS = [
  { value: null, label: 'Online' },
  { value: 'offline', label: 'Offline' },
  { value: 'timeout', label: 'Requests time out' },
  { value: 'server_error', label: 'Server error (500)' },
] as const;

export function NetworkSection({ session }: SectionProps): ReactElement {
  const { api, network, options } = session;
  return (
    <Section title="Network and API">
      <p>{options.serverUrl ? `Server: ${options.serverUrl}` : 'Server: in-memory stand-in'}</p>
      <SelectField
        label="Network"
        value={network.getFailure()}
        options={FAILURE_OPTIONS}
        onSelect={network.setFailure}
      />
      {options.serverUrl === null && (
        <>
          <SelectField
            label="Activation"
            value={api.state.isDeviceLimitForced}
            options={[
              { value: false, label: 'Normal' },
              { value: true, label: 'Device limit (409)' },
            ]}
            onSelect={api.setDeviceLimitForced}
          />
          <div className="buttons">
            <button onClick={() => api.publishThreatDb({})}>
              Publish database {api.state.threatDbReleases.length + 1}
            </button>
            <button onClick={api.revokeSessions}>Revoke sessions</button>
          </div>
        </>
      )}
    </Section>
  );
}
