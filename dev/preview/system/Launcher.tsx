import type { ReactElement } from 'react';

import { OWN_PACKAGE } from '../../stand-ins/accessibility/windows';
import type { PreviewSession } from '../session';

export function Launcher({ session }: { session: PreviewSession }): ReactElement {
  const { apps, screen } = session.device;
  return (
    <div className="launcher">
      {[{ packageName: OWN_PACKAGE, label: 'Parapet' }, ...apps.readApps()].map((app) => (
        <button key={app.packageName} onClick={() => screen.openApp(app.packageName)}>
          <span aria-hidden>{app.label.charAt(0)}</span>
          {app.label}
        </button>
      ))}
    </div>
  );
}
