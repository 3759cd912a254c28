import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import type { PreviewSession } from '../session';
import { useSessionChanges } from '../useSessionChanges';

export function SystemBars({ session }: { session: PreviewSession }): ReactElement {
  useSessionChanges(session);
  const { top, bottom } = session.options.profile.insets;
  const isOffline = session.network.getFailure() === 'offline';

  return (
    <div className="system-bars" aria-hidden>
      {/* A page cannot set env(safe-area-inset-*), so this overrides the element that reads it. */}
      <style>{`body > [style*='safe-area-inset'] { padding: ${top}px 0 ${bottom}px !important }`}</style>
      <div className="status-bar" style={{ height: top }}>
        {format(session.device.clock.getWallTime(), 'H:mm')}
        <svg width="54" height="14" viewBox="0 0 54 14" fill="currentColor">
          <path
            d="M8 13 0 3.6a13 13 0 0 1 16 0zM20 13 32 1v12z"
            opacity={isOffline ? 0.25 : undefined}
          />
          <path d="M39 2h10a2 2 0 0 1 2 2v1h2v5h-2v1a2 2 0 0 1-2 2H39a2 2 0 0 1-2-2V4a2 2 0 0 1 2-2" />
        </svg>
      </div>
      <div className="gesture-bar" style={{ height: bottom }} />
    </div>
  );
}
