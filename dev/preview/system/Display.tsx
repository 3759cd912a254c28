import './display.css';
import { type CSSProperties, type ReactElement, useEffect, useReducer, useState } from 'react';

import { createOverlayComponent } from '../../../src/app/create-overlay-component';
import type { WindowInfo } from '../../../src/platform/accessibility';
import {
  DISPLAY_BOUNDS,
  LAUNCHER_PACKAGE,
  OWN_PACKAGE,
} from '../../stand-ins/accessibility/windows';
import type { PreviewSession } from '../session';
import { APP_VIEWS, type AppViewProps } from './app-views';

function getPosition({ bounds }: WindowInfo): CSSProperties {
  const { right: width, bottom: height } = DISPLAY_BOUNDS;
  return {
    left: `${(100 * bounds.left) / width}%`,
    top: `${(100 * bounds.top) / height}%`,
    right: `${100 - (100 * bounds.right) / width}%`,
    bottom: `${100 - (100 * bounds.bottom) / height}%`,
  };
}

function AppWindow({ session, window }: AppViewProps): ReactElement {
  const { appLock, apps } = session.device;
  const packageName = window.packageName ?? '';
  const label =
    packageName === LAUNCHER_PACKAGE
      ? 'Home screen'
      : (apps.readApps().find((app) => app.packageName === packageName)?.label ?? packageName);
  const View = APP_VIEWS.find(({ matches }) => matches(packageName))?.View;

  if (appLock.readMaskedWindows().some(({ id }) => id === window.id)) {
    return (
      <button
        className="app-window"
        style={getPosition(window)}
        onClick={() => appLock.pressMask(packageName)}
      >
        Locked by Parapet
      </button>
    );
  }
  return (
    <section className="app-window" aria-label={label} style={getPosition(window)}>
      {View ? <View session={session} window={window} /> : <h1>{label}</h1>}
    </section>
  );
}

/** What lies over the app's own page: other apps, the overlay Activity and the native cover. */
export function Display({ session }: { session: PreviewSession }): ReactElement {
  const { device, services } = session;
  const { accessibility, overlay, screen } = device;
  const [OverlayRoot] = useState(() => createOverlayComponent(services));
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => device.onChange(renderAgain), [device]);

  const { windows } = accessibility.readSnapshot();
  const cover = overlay.isCoverShown() ? overlay.getCurrent()?.cover : undefined;
  const isAppHidden =
    overlay.isActivityOpen() || !windows.some(({ packageName }) => packageName === OWN_PACKAGE);
  useEffect(() => {
    document.getElementById('root')?.toggleAttribute('data-hidden', isAppHidden);
  }, [isAppHidden]);

  return (
    <div className={screen.isOn() ? 'display' : 'display off'}>
      {overlay.isActivityOpen() && (
        <div className="overlay-activity">
          <OverlayRoot />
        </div>
      )}
      {windows
        .filter(({ packageName }) => packageName !== OWN_PACKAGE)
        .toReversed()
        .map((window) => (
          <AppWindow key={window.id} session={session} window={window} />
        ))}
      {cover && (
        <section className="app-window native-cover" aria-label="Native cover">
          <h1>{cover.title}</h1>
          <p>{(!overlay.isActivityOpen() && cover.failureMessage) || cover.message}</p>
          <button onClick={() => void overlay.runCoverAction()}>{cover.actionLabel}</button>
        </section>
      )}
    </div>
  );
}
