import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { i18n } from '../i18n/i18n';
import { Button } from './Button';
import { SearchField } from './SearchField';
import { SegmentedControl } from './SegmentedControl';
import { Switch, SwitchRow } from './Switch';
import { createToastStore, ToastContext } from './toast-store';
import { ToastPill } from './ToastPill';

function renderControl(element) {
  render(<I18nextProvider i18n={i18n}>{element}</I18nextProvider>);
}

afterEach(() => jest.useRealTimers());

it('draws a ring around a focused button', () => {
  renderControl(<Button label="Scan" onPress={jest.fn()} />);

  fireEvent(screen.getByRole('button'), 'focus');

  expect(screen.getByRole('button')).toHaveStyle({ outlineWidth: 3 });
});

it('reports a busy button and gives it no action', () => {
  const onPress = jest.fn();
  renderControl(<Button label="Scan" isBusy onPress={onPress} />);

  screen.getByRole('button', { busy: true }).props.onClick({ nativeEvent: {} });

  expect(onPress).not.toHaveBeenCalled();
});

it.each([
  ['Switch', (onChange) => <Switch label="Firewall" isOn onChange={onChange} />],
  ['SwitchRow', (onChange) => <SwitchRow title="Firewall" isOn onChange={onChange} />],
])('turns a %s off', (_name, createElement) => {
  const onChange = jest.fn();
  renderControl(createElement(onChange));

  fireEvent.press(screen.getByRole('switch', { name: 'Firewall', checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});

it('selects a segment', () => {
  const onChange = jest.fn();
  const options = [7, 30].map((value) => ({ value, label: `${value} days` }));
  renderControl(
    <SegmentedControl label="Period" options={options} value={7} onChange={onChange} />,
  );

  fireEvent.press(screen.getByRole('radio', { checked: false }));

  expect(onChange).toHaveBeenCalledWith(30);
});

it('clears a search field', () => {
  const onChangeText = jest.fn();
  renderControl(<SearchField label="Search apps" value="maps" onChangeText={onChangeText} />);

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

it('offers Undo for six seconds', async () => {
  jest.useFakeTimers();
  const store = createToastStore();
  store.setState({ toast: { message: 'Removed', onUndo: jest.fn() } });
  renderControl(
    <ToastContext value={store}>
      <ToastPill />
    </ToastContext>,
  );

  await act(() => jest.advanceTimersByTime(5999));
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTime(1));

  expect(screen.queryByText('Removed')).toBeNull();
});
