import type { ReactElement } from 'react';

import { Section, type SectionProps } from './Section';

export function LogSection({ session }: SectionProps): ReactElement {
  const { apps, clipboard, logger } = session.device;
  const lines = [
    ...(clipboard.text === null ? [] : [`Clipboard: ${clipboard.text}`]),
    ...apps.openedAppSettings.map((packageName) => `Opened App info: ${packageName}`),
    ...logger.entries.map(({ message, error }) => `${message}: ${String(error)}`),
  ];
  return (
    <Section title="Log">
      {lines.length === 0 ? (
        <p>Copied text, opened settings pages and logged errors appear here.</p>
      ) : (
        <pre>{lines.join('\n')}</pre>
      )}
    </Section>
  );
}
