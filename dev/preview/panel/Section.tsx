import type { PropsWithChildren, ReactElement } from 'react';

import type { PreviewSession } from '../session';

export interface SectionProps {
  session: PreviewSession;
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}
