import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { DeviceProfile } from './device-profiles';

export const PANEL_ELEMENT_ID = 'device-panel';

const NARROW_MAX_WIDTH = 820;
const PANEL_WIDTH = 360;
/** Space for the bezel and the margin, on both sides together. */
const FRAME_MARGIN = 64;

export function Shell({ profile }: { profile: DeviceProfile }): ReactElement {
  const { width, height } = useWindowDimensions();
  const [isPanelOpen, setPanelOpen] = useState(false);
  const isNarrow = width <= NARROW_MAX_WIDTH;
  const scale = Math.min(
    1,
    (width - PANEL_WIDTH - FRAME_MARGIN) / profile.width,
    (height - FRAME_MARGIN) / profile.height,
  );
  const frameStyle = {
    width: profile.width,
    height: profile.height,
    borderRadius: profile.cornerRadius,
    transform: `translate(-50%, -50%) scale(${scale})`,
  };

  return (
    <div className={isNarrow ? 'shell narrow' : 'shell'}>
      <main>
        <iframe title="App" src={window.location.href} style={isNarrow ? {} : frameStyle} />
      </main>
      <aside
        id={PANEL_ELEMENT_ID}
        aria-label="Device panel"
        hidden={isNarrow && !isPanelOpen}
        style={{ width: isNarrow ? '100%' : PANEL_WIDTH }}
      />
      {isNarrow && (
        <button className="panel-toggle" onClick={() => setPanelOpen(!isPanelOpen)}>
          {isPanelOpen ? 'Back to app' : 'Device panel'}
        </button>
      )}
    </div>
  );
}
