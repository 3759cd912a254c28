import type { ReactElement } from 'react';

import {
  performUnlockGesture,
  setLockerAdmin,
  startTestLocker,
} from '../../stand-ins/locker/test-locker';
import { Section, type SectionProps } from './Section';

export function LockerSection({ session: { device } }: SectionProps): ReactElement {
  return (
    <Section title="Screen locker">
      <div className="buttons">
        <button onClick={() => startTestLocker(device, 'overlay')}>Start overlay locker</button>
        <button onClick={() => startTestLocker(device, 'activity')}>Start Activity locker</button>
        <button onClick={() => setLockerAdmin(device, true)}>Make locker administrator</button>
        <button onClick={() => setLockerAdmin(device, false)}>Deactivate locker</button>
        <button onClick={() => performUnlockGesture(device)}>Unlock gesture</button>
      </div>
    </Section>
  );
}
