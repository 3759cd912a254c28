import '@expo/metro-runtime';
import './preview.css';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import { createRootComponent } from '../../src/app/create-root-component';
import { installLargeText } from './large-text';
import { parseOptions } from './options';
import { Panel } from './panel/Panel';
import { PERFORMANCE_MARKS } from './performance-marks';
import { connectRemoteControl } from './remote/remote-control';
import { startSession } from './session';
import { PANEL_ELEMENT_ID, Shell } from './Shell';
import { SystemUi } from './system/SystemUi';

function renderInto(container: Element, element: ReactElement): void {
  const root = container.appendChild(container.ownerDocument.createElement('div'));
  createRoot(root).render(element);
}

/**
 * With a panel, this bundle runs twice. The outer page renders only the frame. Its iframe runs
 * the device and the app, so that the app's window size and modals match the frame, and renders
 * the panel into the outer page.
 */
async function startPreview(): Promise<void> {
  performance.mark(PERFORMANCE_MARKS.modulesLoaded);
  const options = parseOptions(window.location.search);
  const panelElement = window.frameElement?.ownerDocument.getElementById(PANEL_ELEMENT_ID);
  if (options.hasPanel && !panelElement) {
    renderInto(document.body, <Shell profile={options.profile} />);
    return;
  }

  installLargeText(options.hasLargeText);
  const session = await startSession(options);
  if (options.profile.kind === 'tv') {
    connectRemoteControl(session.device);
  }
  renderInto(document.body, <SystemUi session={session} />);
  if (panelElement) {
    panelElement.replaceChildren();
    renderInto(panelElement, <Panel session={session} />);
  }
  registerRootComponent(createRootComponent(session.services));
}

startPreview().catch((error: unknown) => {
  renderInto(document.body, <pre className="startup-error">{String(error)}</pre>);
  throw error;
});
