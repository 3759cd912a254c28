import './locker.css';
import { type ReactElement, useEffect, useReducer } from 'react';

import type { PreviewSession } from '../session';

export function Locker(): ReactElement {
  return (
    <div className="locker">
      <h1>Your device is locked</h1>
      <p>Pay to unlock it. This is a simulated locker.</p>
    </div>
  );
}

/** The Unlock Assistant's native banner. */
export function LockerBanner({
  session: { device },
}: {
  session: PreviewSession;
}): ReactElement | null {
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => device.onChange(renderAgain), [device]);
  const { readBanner, pressBanner, dismissBanner } = device.lockerMonitor;
  const banner = readBanner();
  return (
    banner && (
      <div className="locker-banner">
        <button onClick={pressBanner}>
          <strong>{banner.bannerTitle}</strong> {banner.bannerMessage}
        </button>
        <button aria-label={banner.dismissLabel} onClick={dismissBanner}>
          ✕
        </button>
      </div>
    )
  );
}
