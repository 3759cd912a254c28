import { type ReactElement, useState } from 'react';

import { getFileName, getParentDirectory } from '../../../src/services/files/paths';
import { createEicarBytes } from '../../stand-ins/eicar';
import { DOWNLOADS_PATH, INTERNAL_STORAGE_PATH } from '../../stand-ins/simulated-device';
import { chooseFiles } from '../choose-files';
import { mountUsbDrive } from '../scenarios/tv';
import { Section, type SectionProps } from './Section';
import { SelectField } from './SelectField';

export function FilesSection({ session }: SectionProps): ReactElement {
  const { files } = session.device;
  const [directory, setDirectory] = useState(DOWNLOADS_PATH);
  const allPaths = files.listFilePaths(INTERNAL_STORAGE_PATH);
  const directories = [...new Set([directory, ...allPaths.map(getParentDirectory)])].sort();
  const newestFirst = allPaths
    .filter((path) => getParentDirectory(path) === directory)
    .sort((a, b) => files.getModificationTime(b) - files.getModificationTime(a));

  async function addComputerFiles(): Promise<void> {
    for (const { name, bytes } of await chooseFiles()) {
      files.writeFile(`${directory}/${name}`, bytes);
    }
  }

  return (
    <Section title="Files">
      <SelectField
        label="Directory"
        value={directory}
        options={directories.map((path) => ({
          value: path,
          label: path.slice(INTERNAL_STORAGE_PATH.length) || '/',
        }))}
        onSelect={setDirectory}
      />
      <ul>
        {newestFirst.map((path) => (
          <li key={path} title={path}>
            <span>{getFileName(path)}</span>
            <button
              aria-label={`Delete ${getFileName(path)}`}
              onClick={() => files.removePath(path)}
            >
              Delete
            </button>
          </li>
        ))}
      </ul>
      <div className="buttons">
        <button onClick={() => files.writeFile(`${directory}/eicar.com`, createEicarBytes())}>
          Add test malware
        </button>
        <button onClick={() => void addComputerFiles()}>Add files…</button>
        <button onClick={() => mountUsbDrive(session.device)}>Plug in a USB drive</button>
      </div>
    </Section>
  );
}
