import type { ReactElement } from 'react';

import { simulateAttack } from '../../stand-ins/file-attack';
import { Section, type SectionProps } from './Section';

export function RansomwareSection({ session: { device } }: SectionProps): ReactElement {
  return (
    <Section title="File attack on Documents and Pictures">
      <div className="buttons">
        <button onClick={() => simulateAttack(device, 'in_place')}>Overwrite files</button>
        <button onClick={() => simulateAttack(device, 'rename')}>Replace with .locked</button>
      </div>
    </Section>
  );
}
