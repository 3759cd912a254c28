import table from '../../../modules/parapet-accessibility/locker-filter-cases.json';
import { createEventFilter } from './event-filter';

function runStep(filter, step) {
  const [name, argument] = step.split(':');
  const elapsedTime = Number(argument);
  switch (name) {
    case 'home':
      return filter.handleHome();
    case 'click':
      return filter.handleClick(0);
    case 'show': {
      const names = argument.split(',').filter(Boolean);
      const windows = names.map((key) => ({ type: 'application', ...table.windows[key] }));
      return filter.handleEvent({ type: 'windows', elapsedTime: 0, windows });
    }
    case 'on':
    case 'off':
      return filter.handleEvent({ type: 'screen', elapsedTime, isOn: name === 'on' });
    default:
      return filter.handleEvent({ type: 'key', elapsedTime, key: `volume_${name}` });
  }
}

it.each(table.cases)('$name', ({ isTv = false, steps, triggers }) => {
  const filter = createEventFilter('launcher', isTv);

  expect(steps.map((step) => runStep(filter, step)).filter(Boolean)).toEqual(triggers);
});
