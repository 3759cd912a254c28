import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';

import { Section, type SectionProps } from './Section';

const STEPS = [
  { label: '+1 minute', durationMs: millisecondsInMinute },
  { label: '+6 hours', durationMs: 6 * millisecondsInHour },
  { label: '+1 day', durationMs: millisecondsInDay },
  { label: '+4 days', durationMs: 4 * millisecondsInDay },
];

export function TimeSection({ session }: SectionProps): ReactElement {
  const { clock, conditions } = session.device;

  function setDateBack(): void {
    clock.setWallTime(clock.getWallTime() - millisecondsInDay);
    conditions.broadcastChange();
  }

  return (
    <Section title="Time">
      <p>{new Date(clock.getWallTime()).toLocaleString()}</p>
      <div className="buttons">
        {STEPS.map(({ label, durationMs }) => (
          <button key={label} onClick={() => clock.skipTime(durationMs)}>
            {label}
          </button>
        ))}
        <button onClick={setDateBack}>Set the date back a day</button>
      </div>
    </Section>
  );
}
