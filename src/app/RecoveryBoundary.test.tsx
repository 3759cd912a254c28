import { act, screen } from '@testing-library/react-native';

import { LAUNCHER_PACKAGE } from '../../dev/stand-ins/accessibility/windows';
import { createEicarBytes } from '../../dev/stand-ins/eicar';
import { CALCULATOR, createParentalApp } from '../../dev/testing/parental-app';
import { pressButtons, renderApp } from '../../dev/testing/render-app';
import { renderOverlay } from '../../dev/testing/render-overlay';
import { createProtectedApp, THREAT_PATH } from '../../dev/testing/test-app';
import { OVERLAY_ROUTES } from './overlay-routes';

const RECOVERY_TITLE = 'This screen could not be shown';

// React reports each error that a boundary catches.
beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => void jest.restoreAllMocks());

describe('a screen that throws', () => {
  async function openFailingScreen() {
    const app = await createProtectedApp();
    const listSpy = jest
      .spyOn(app.services.exclusions, 'listExclusions')
      .mockResolvedValue([{ id: '1', path: null }]);
    await renderApp(app);
    await pressButtons('Settings', /Exclusions/);
    await screen.findByText(RECOVERY_TITLE);
    return { ...app, listSpy };
  }

  it('leaves the previous screen working', async () => {
    await openFailingScreen();

    await pressButtons('Back');

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('is logged with its route', async () => {
    const { device } = await openFailingScreen();

    expect(JSON.stringify(device.logger.entries)).toMatch(/Exclusions.+failed to render/);
  });

  it('reads its data again on a retry', async () => {
    const { listSpy } = await openFailingScreen();
    listSpy.mockRestore();

    await pressButtons('Try again');

    expect(await screen.findByText('No exclusions')).toBeOnTheScreen();
  });

  it('leaves real-time protection running', async () => {
    const { device, services } = await openFailingScreen();

    device.files.writeFile(THREAT_PATH, createEicarBytes());
    await act(() => device.clock.advance(5000));

    expect(await services.detections.countPendingDetections()).toBe(1);
  });
});

it('hides the locked screen when its PIN prompt throws', async () => {
  const app = await createParentalApp();
  await renderApp(app);
  jest
    .spyOn(app.services.parentalControl.recovery, 'getEmailRecovery')
    .mockResolvedValue({ status: 'signed_out', email: null });

  await pressButtons('Settings', 'Forgot PIN?');

  expect(await screen.findByText(RECOVERY_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText('Real-time protection', { includeHiddenElements: true })).toBeNull();
});

describe.each(Object.keys(OVERLAY_ROUTES))('overlay %s that throws', (route) => {
  async function openFailingOverlay() {
    const app = await createParentalApp();
    jest.spyOn(OVERLAY_ROUTES, route).mockImplementation(() => {
      throw new Error('Simulated fault');
    });
    app.device.screen.openApp(CALCULATOR);
    await app.device.overlay.show({ ...app.device.overlay.getCurrent(), route });
    renderOverlay(app);
    await screen.findByText(RECOVERY_TITLE);
    return app;
  }

  it('keeps the app beneath covered', async () => {
    const { device } = await openFailingOverlay();

    expect(device.overlay.isCoverShown()).toBe(true);
  });

  it('offers the action of the cover', async () => {
    const { device } = await openFailingOverlay();

    await pressButtons('Go home');

    expect(device.screen.readStack()[0].packageName).toBe(LAUNCHER_PACKAGE);
  });
});
