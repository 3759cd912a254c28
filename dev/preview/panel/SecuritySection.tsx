import type { ReactElement } from 'react';

import { Section, type SectionProps } from './Section';
import { SelectField } from './SelectField';

const SWITCH_LABELS = {
  isDeveloperModeOn: 'Developer options',
  isUsbDebuggingOn: 'USB debugging',
  hasScreenLock: 'Screen lock',
} as const;

const SWITCH_NAMES = Object.keys(SWITCH_LABELS) as (keyof typeof SWITCH_LABELS)[];

const OPTIONS = [
  { value: 'true', label: 'On' },
  { value: 'false', label: 'Off' },
  { value: 'null', label: 'Unreadable' },
];

export function SecuritySection({ session }: SectionProps): ReactElement {
  const { lifecycle, securitySettings } = session.device;
  const facts = securitySettings.getFacts();

  // A user leaves the app to change a system setting.
  function changeFact(name: string, value: string): void {
    lifecycle.setForeground(false);
    securitySettings.setFacts({ [name]: JSON.parse(value) });
    lifecycle.setForeground(true);
  }

  return (
    <Section title="System settings">
      {SWITCH_NAMES.map((name) => (
        <SelectField
          key={name}
          label={SWITCH_LABELS[name]}
          value={String(facts[name])}
          options={OPTIONS}
          onSelect={(value) => changeFact(name, value)}
        />
      ))}
    </Section>
  );
}
