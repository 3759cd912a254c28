import type { ReactElement } from 'react';

import { createEicarBytes } from '../../stand-ins/eicar';
import { chooseFiles } from '../choose-files';
import { Section, type SectionProps } from './Section';

export function AppsSection({ session }: SectionProps): ReactElement {
  const { apps } = session.device;

  function installApp(label: string, apkBytes: Uint8Array): void {
    const packageName = `test.sideloaded.${label.toLowerCase().replaceAll(/\W+/g, '_')}`;
    apps.installApp({ packageName, label, apkBytes });
  }

  async function installComputerFiles(): Promise<void> {
    for (const { name, bytes } of await chooseFiles()) {
      installApp(name.replace(/\.apk$/i, ''), bytes);
    }
  }

  return (
    <Section title="Apps">
      <ul>
        {apps
          .readApps()
          .toReversed()
          .map(({ packageName, label, isSystem }) => (
            <li key={packageName} title={packageName}>
              <span>{label}</span>
              {isSystem ? (
                <small>System</small>
              ) : (
                <button
                  aria-label={`Uninstall ${label}`}
                  onClick={() => apps.uninstallApp(packageName)}
                >
                  Uninstall
                </button>
              )}
            </li>
          ))}
      </ul>
      <div className="buttons">
        <button onClick={() => installApp('Free Flashlight', createEicarBytes())}>
          Install test malware
        </button>
        <button onClick={() => void installComputerFiles()}>Install APK…</button>
      </div>
    </Section>
  );
}
