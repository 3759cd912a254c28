import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButtons, renderApp } from '../../../dev/testing/render-app';
import { createProtectedApp } from '../../../dev/testing/test-app';
import { PERMISSION_NAMES } from '../../platform/permissions';

const ISSUE_TITLE = 'Developer options are on';

async function openAuditor(facts) {
  const app = await createProtectedApp();
  PERMISSION_NAMES.forEach((name) => app.device.permissions.setStatus(name, 'granted'));
  await app.services.fileRecovery.setEnabled(true);
  app.device.apps.installApp({ packageName: 'test.recorder', label: 'Recorder' });
  app.device.securitySettings.addAppGrants('test.recorder', {
    permissions: ['android.permission.RECORD_AUDIO'],
  });
  app.device.securitySettings.setFacts(facts);
  await renderApp(app);
  await pressButtons(/Security auditor/);
  return app.device;
}

it('says when there are no issues', async () => {
  await openAuditor({});

  expect(await screen.findByText('No issues found')).toBeOnTheScreen();
});

it("opens an issue's system setting with Fix", async () => {
  const device = await openAuditor({ isDeveloperModeOn: true });

  await pressButtons(`Fix: ${ISSUE_TITLE}`);

  await waitFor(() => expect(device.securitySettings.openedPages).toEqual(['developer_options']));
});

it('runs again when the user returns from Settings', async () => {
  const device = await openAuditor({ isDeveloperModeOn: true });
  await screen.findByText(ISSUE_TITLE);

  await act(async () => {
    device.lifecycle.setForeground(false);
    device.securitySettings.setFacts({ isDeveloperModeOn: false });
    device.lifecycle.setForeground(true);
  });

  expect(await screen.findByText('No issues found')).toBeOnTheScreen();
});

it('lists a check that cannot be read as "Cannot verify"', async () => {
  await openAuditor({ hasScreenLock: null });

  expect(await screen.findByText('Cannot verify')).toBeOnTheScreen();
});

it('brings an ignored issue back with Undo', async () => {
  await openAuditor({ isDeveloperModeOn: true });

  await pressButtons(`Ignore: ${ISSUE_TITLE}`, 'Undo');

  expect(await screen.findByRole('button', { name: `Fix: ${ISSUE_TITLE}` })).toBeOnTheScreen();
});

it("opens an app's settings from the privacy list", async () => {
  const device = await openAuditor({});

  await pressButtons(/App privacy/, /Recorder/);

  await waitFor(() => expect(device.apps.openedAppSettings).toEqual(['test.recorder']));
});

it('filters the privacy list by right', async () => {
  await openAuditor({});
  await pressButtons(/App privacy/);

  fireEvent.press(await screen.findByRole('radio', { name: 'Camera' }));

  expect(await screen.findByText('No app has this access')).toBeOnTheScreen();
});
