import table from '../../../modules/parapet-accessibility/app-lock-cases.json';
import { createAppLockPolicy } from './app-lock-policy';

const rules = { ...table.rules, ...table.roles };

it.each(table.cases)('$name', ({ steps }) => {
  const policy = createAppLockPolicy();
  const decisions = [];
  const expected = [];

  for (const { at = 0, unlock, lockAll, show, prompt = null, masked = [] } of steps) {
    if (unlock) {
      policy.unlockPackages(unlock, at);
    } else if (lockAll) {
      policy.lockAll();
    } else {
      const windows = show.map((name) => ({ type: 'application', ...table.windows[name] }));
      const { promptPackage, maskedWindows } = policy.decideLocks(windows, rules, at);
      decisions.push([promptPackage, maskedWindows.map(({ packageName }) => packageName)]);
      expected.push([prompt, masked]);
    }
  }

  expect(decisions).toEqual(expected);
});
