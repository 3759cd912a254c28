import type { ReactElement } from 'react';

import type { SharedFile } from '../../stand-ins/sharing';
import { Section, type SectionProps } from './Section';

function downloadFile({ name, mimeType, bytes }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Stands in for the share sheet. Renders nothing until the app shares a file. */
export function SharingSection({ session }: SectionProps): ReactElement | null {
  const { sharedFiles } = session.device.sharing;
  return sharedFiles.length === 0 ? null : (
    <Section title="Shared files">
      <ul>
        {sharedFiles.map((file, index) => (
          <li key={index}>
            <span>{file.name}</span>
            <button aria-label={`Download ${file.name}`} onClick={() => downloadFile(file)}>
              Download
            </button>
          </li>
        ))}
      </ul>
    </Section>
  );
}
