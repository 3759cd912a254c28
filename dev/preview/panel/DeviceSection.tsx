import type { ReactElement } from 'react';

import { DEVICE_PROFILES } from '../device-profiles';
import { navigateWithOption } from '../options';
import { SCENARIO_NAMES } from '../scenarios';
import { Section, type SectionProps } from './Section';
import { SelectField } from './SelectField';

export function DeviceSection({ session }: SectionProps): ReactElement {
  const { profile, scenarioName } = session.options;
  return (
    <Section title="Simulated device">
      <SelectField
        label="Device"
        value={profile.id}
        options={DEVICE_PROFILES.map(({ id, label }) => ({ value: id, label }))}
        onSelect={(id) => navigateWithOption('device', id)}
      />
      <SelectField
        label="Scenario"
        value={scenarioName ?? ''}
        options={['', ...SCENARIO_NAMES].map((name) => ({ value: name, label: name || 'None' }))}
        onSelect={(name) => navigateWithOption('scenario', name)}
      />
      <div className="buttons">
        <button onClick={() => void session.restartApp()}>Restart app</button>
        <button onClick={() => void session.resetDevice()}>Reset device</button>
      </div>
    </Section>
  );
}
