import { RemoteControl } from '../support/remote-control';
import { expect, test } from './camera';

/** A picture's name, its scenario, the buttons that lead to it, and a text that it shows. */
const PICTURES: [string, string, (string | RegExp)[], string | RegExp][] = [
  ['onboarding--storage', 'fresh', [], 'Skip for now'],
  ['sign-in--email', 'signed-out', ['Sign in'], 'Send code'],
  ['home--offer', 'usb-drive', [], 'Scan USB drive'],
  ['home--protected', 'usb-drive', ['Not now'], 'Scan USB drive'],
  ['home--at-risk', 'at-risk', [], 'At risk'],
  ['home--signed-out', 'signed-out', [], 'Threat updates are paused'],
  ['home--attack', 'recovery-attack', [], 'Attack'],
  ['scanner--idle', 'protected', [/^Scanner/], 'Recent scans'],
  ['file-browser--volumes', 'usb-drive', [/^Scanner/, /^Custom scan/], 'USB drive'],
  ['scan--running', 'scanning', [/^Quick scan in progress/], 'Cancel'],
  ['scan--clean', 'protected', ['Quick scan'], 'Done'],
  ['scan--threats', 'at-risk', ['Full scan'], '1 threat found'],
  ['threats--undo', 'several-threats', ['Review threats', 'Ignore'], 'Undo'],
  ['quarantine--items', 'quarantined', [/^Quarantine/], 'Restore'],
  ['quarantine--delete', 'quarantined', [/^Quarantine/, /^Delete/], 'Cancel'],
  ['file-recovery--on', 'recovery-on', [/^File recovery/], 'File recovery'],
  ['auditor--issues', 'audit-issues', [/^Security auditor/], /^\d+ issues/],
  ['url-filter--on', 'url-filter', [/^URL filter/], 'URL filter'],
  ['block-page--malware', 'blocked-site', [], 'This site is blocked'],
  ['parental-control--off', 'protected', [/^Parental control/], 'The PIN protects'],
  [
    'parental-control--on',
    'parental-on',
    [/^Parental control/, '2', '5', '8', '0', 'OK'],
    /^Change PIN/,
  ],
  ['pin-prompt--app', 'app-locked', [], '5'],
  ['unlock-assistant--detected', 'locker-detected', [], 'Remove app'],
  ['unlock-assistant--gesture', 'unlock-gesture', [], 'Flashlight Pro'],
  ['statistics--week', 'statistics', [/^Statistics/], '7 days'],
  ['license--trial', 'protected', [/license/i], /trial/i],
  ['settings--default', 'protected', ['Settings'], 'Update now'],
];

for (const [name, scenario, buttonNames, text] of PICTURES) {
  test(`TV: ${name}`, async ({ camera, page }) => {
    const remote = new RemoteControl(page);
    await camera.openScenario(scenario, 'tv');
    await camera.pressButtons(...buttonNames);
    await expect(remote.getText(text)).toBeVisible();
    await camera.writeImage(`${name}--tv`, 'dark');
    await remote.expectFocus();
  });
}
