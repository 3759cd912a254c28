import { render } from '@testing-library/react-native';

import { createOverlayComponent } from '../../src/app/create-overlay-component';
import type { TestApp } from './test-app';

/** Renders the root of the overlay Activity. It is empty while no request is shown. */
export function renderOverlay({ services }: Pick<TestApp, 'services'>) {
  const OverlayRoot = createOverlayComponent(services);
  render(<OverlayRoot />);
}
