import { type ReactElement, useState } from 'react';

import { OWN_PACKAGE, type WindowMode } from '../../stand-ins/accessibility/windows';
import { Section, type SectionProps } from './Section';
import { SelectField } from './SelectField';

const MODES: { value: WindowMode; label: string }[] = [
  { value: 'fullscreen', label: 'Full screen' },
  { value: 'split', label: 'Split screen' },
  { value: 'floating', label: 'Floating' },
  { value: 'picture_in_picture', label: 'Picture in picture' },
];

const ACTIVITY_STATES = [
  { value: false, label: 'Starts' },
  { value: true, label: 'Fails to start' },
];

export function ScreenSection({ session }: SectionProps): ReactElement {
  const { apps, overlay, screen } = session.device;
  const [packageName, setPackageName] = useState(OWN_PACKAGE);
  const [mode, setMode] = useState<WindowMode>('fullscreen');
  const [isFailing, setIsFailing] = useState(false);
  const appOptions = [{ packageName: OWN_PACKAGE, label: 'Parapet' }, ...apps.readApps()].map(
    (app) => ({ value: app.packageName, label: app.label }),
  );

  return (
    <Section title="Screen">
      <SelectField label="App" value={packageName} options={appOptions} onSelect={setPackageName} />
      <SelectField label="Window" value={mode} options={MODES} onSelect={setMode} />
      <div className="buttons">
        <button onClick={() => screen.openApp(packageName, { mode })}>Open app</button>
        <button onClick={() => screen.pressBack()}>Back</button>
        <button onClick={() => screen.pressHome()}>Home</button>
        <button onClick={() => screen.pressRecents()}>Recents</button>
        <button onClick={() => screen.pressKey('volume_down')}>Volume down</button>
        <button onClick={() => screen.setOn(!screen.isOn())}>
          {screen.isOn() ? 'Screen off' : 'Screen on'}
        </button>
      </div>
      <SelectField
        label="Overlay Activity"
        value={isFailing}
        options={ACTIVITY_STATES}
        onSelect={(value) => {
          setIsFailing(value);
          overlay.setActivityFailure(value);
        }}
      />
    </Section>
  );
}
