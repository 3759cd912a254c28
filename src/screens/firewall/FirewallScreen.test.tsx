import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButtons, renderApp } from '../../../dev/testing/render-app';
import { corruptDocumentAndBackup } from '../../../dev/testing/storage-faults';
import { restartApp } from '../../../dev/testing/test-app';
import {
  BROWSER,
  createFirewallApp,
  createRule,
  createRuleFile,
  MAPS,
} from '../../../dev/testing/test-firewall';

const TARGET_LABEL = 'Address, network or range';

async function openFirewall(prepare = async (_app) => {}) {
  const app = await createFirewallApp();
  await prepare(app);
  await renderApp(app);
  await pressButtons(/^Firewall/);
  return app;
}

async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function addTwoRules({ services }) {
  await services.firewall.saveRule(createRule('203.0.113.0/24'));
  await services.firewall.saveRule(createRule('10.0.0.0/8'));
}

const getList = () => screen.UNSAFE_getAllByType(FlashList).at(-1);
const listRuleIds = ({ device }) => device.firewall.record.configuration.rules.map(({ id }) => id);
const listAppLabels = () =>
  screen.getAllByText(/^(Browser|Maps)$/).map(({ props }) => props.children);

it('has no tile on a TV', async () => {
  const app = await createFirewallApp();
  app.device.device.kind = 'tv';

  await renderApp(app);

  expect(await screen.findByText('Quarantine')).toBeOnTheScreen();
  expect(screen.queryByText('Firewall')).toBeNull();
});

describe('app list', () => {
  it('finds an app by name', async () => {
    await openFirewall();

    await fillField('Search 2 apps', ' MAP');

    expect(listAppLabels()).toEqual(['Maps']);
  });

  it('shows only system apps on request', async () => {
    await openFirewall();

    await pressButtons('Sort and filter');
    await pressControl('radio', 'System');
    await pressButtons('Done');

    expect(listAppLabels()).toEqual(['Browser']);
  });

  it('updates traffic without moving a row', async () => {
    const { device } = await openFirewall();
    await screen.findByText('Maps');

    await act(async () =>
      device.firewall.openConnection({
        packageName: MAPS,
        remoteAddress: '192.0.2.1',
        bytesIn: 5000,
      }),
    );

    expect(await screen.findByText('5 KB in · 0 B out')).toBeOnTheScreen();
    expect(listAppLabels()).toEqual(['Browser', 'Maps']);
  });

  it('shows a failed change, and leaves the switch on', async () => {
    const { device } = await openFirewall();
    device.keyValueStore.setWriteError(new Error('database or disk is full'));

    await pressControl('switch', 'Wi-Fi for Maps');

    expect(await screen.findByText(/^Storage is full/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Wi-Fi for Maps' })).toBeChecked();
  });
});

describe('rules', () => {
  it('names the cause of each invalid field, and saves nothing', async () => {
    const app = await openFirewall();
    await pressButtons('Rules', 'Add rule');
    await fillField(TARGET_LABEL, '192.168/16');
    await fillField('Ports', '0');

    await pressButtons('Save rule');

    expect(screen.getByText(/^An IPv4 address has four numbers/)).toBeOnTheScreen();
    expect(screen.getByText(/^The lowest port is 1/)).toBeOnTheScreen();
    expect(listRuleIds(app)).toEqual([]);
  });

  it('keeps the typed address while an app is chosen', async () => {
    await openFirewall();
    await pressButtons('Rules', 'Add rule');
    await fillField(TARGET_LABEL, '10.0.0.1');

    await pressButtons('All apps', /Maps/, 'Save rule');

    expect(await screen.findByText('R1 · Maps')).toBeOnTheScreen();
  });

  it('asks before it discards typed text', async () => {
    await openFirewall();
    await pressButtons('Rules', 'Add rule');
    await fillField(TARGET_LABEL, '10.0');

    await pressButtons('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('reorders', async () => {
    const app = await openFirewall(addTwoRules);

    await pressButtons('Rules', 'Reorder', 'Move R2 up');

    await screen.findByRole('button', { name: 'Move R2 down' });
    expect(listRuleIds(app)).toEqual(['R2', 'R1']);
  });

  it('returns a deleted rule to its index on Undo', async () => {
    const app = await openFirewall(addTwoRules);
    await pressButtons('Rules', /R1 · /, 'Delete rule');
    await screen.findByText('1 rule');

    await pressButtons('Undo');

    await screen.findByText('2 rules');
    expect(listRuleIds(app)).toEqual(['R1', 'R2']);
  });

  it('names the mistake in a rule file, and changes nothing', async () => {
    const app = await openFirewall(addTwoRules);
    const rules = ['10.0.0.1', '10.0.0.0/33'].map((target) => ({ action: 'block', target }));
    app.device.documentPicker.setNextDocuments([
      { name: 'a.json', bytes: createRuleFile({ rules }) },
    ]);

    await pressButtons('Rules', 'Import');

    expect(await screen.findByText(/^Rule 2 in the file: .* from 0 to 32/)).toBeOnTheScreen();
    expect(listRuleIds(app)).toEqual(['R1', 'R2']);
  });

  it('drops unreadable rules only after a confirmation', async () => {
    const app = await openFirewall(async (newApp) => {
      await addTwoRules(newApp);
      await corruptDocumentAndBackup(newApp, 'firewall');
      await restartApp(newApp);
    });
    await pressButtons('Start over');
    expect(listRuleIds(app)).toEqual(['R1', 'R2']);

    fireEvent.press(screen.getAllByRole('button', { name: 'Start over' }).at(-1));

    await screen.findByText('Maps');
    expect(listRuleIds(app)).toEqual([]);
  });
});

describe('traffic', () => {
  async function openBlockedRow() {
    const app = await openFirewall(async (newApp) => {
      await addTwoRules(newApp);
      newApp.device.firewall.openConnection({ packageName: BROWSER, remoteAddress: '203.0.113.5' });
    });
    await pressButtons('Traffic');
    await pressControl('radio', 'History');
    await pressButtons(/Blocked by rule R1/);
    return app;
  }

  it('turns a blocked row into a rule that goes before the one that hides it', async () => {
    const app = await openBlockedRow();

    await pressButtons('Allow this address');
    expect(await screen.findByText('Rule R1 hides this one')).toBeOnTheScreen();
    await pressButtons('Save rule');

    await screen.findByText('Rule saved');
    expect(app.device.firewall.record.configuration.rules[0]).toEqual({
      id: 'R3',
      ...createRule('203.0.113.5', { action: 'allow', packageName: BROWSER }),
    });
  });

  it('says that the rule of a row was deleted', async () => {
    const { services } = await openBlockedRow();
    await act(() => services.firewall.deleteRule('R1'));

    await pressButtons('Open rule R1');

    expect(await screen.findByText('This rule was deleted')).toBeOnTheScreen();
  });

  it('reads older rows when the end of the history comes into view', async () => {
    await openFirewall(async (app) => {
      for (let index = 0; index < 101; index += 1) {
        app.device.firewall.openConnection({ packageName: MAPS, remoteAddress: `10.0.0.${index}` });
      }
      await app.services.firewall.drainJournal();
    });
    await pressButtons('Traffic');
    await pressControl('radio', 'History');
    await waitFor(() => expect(getList().props.data).toHaveLength(100));

    fireEvent(getList(), 'endReached');

    await waitFor(() => expect(getList().props.data).toHaveLength(101));
  });

  it('reads no live data in the background, and catches up on return', async () => {
    const { device, services } = await openFirewall();
    await pressButtons('Traffic');
    await screen.findByText('No open connections');
    await act(async () => device.lifecycle.setForeground(false));
    const readCalls = [
      jest.spyOn(device.firewall, 'listConnections'),
      jest.spyOn(services.firewall, 'getSummary'),
    ];

    await act(async () => {
      device.firewall.openConnection({ packageName: MAPS, remoteAddress: '2001:db8::1' });
      await device.firewall.resume();
      await device.clock.advance(5000);
    });
    expect(readCalls.flatMap(({ mock }) => mock.calls)).toEqual([]);

    await act(async () => device.lifecycle.setForeground(true));
    expect(await screen.findByText('[2001:db8::1]:443')).toBeOnTheScreen();
  });
});
