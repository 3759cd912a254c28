import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createRootComponent } from '../../src/app/create-root-component';
import type { TestApp } from './test-app';

/** Renders the real root component and waits for its first screen. */
export async function renderApp({ services }: Pick<TestApp, 'services'>) {
  const Root = createRootComponent(services);
  // A string outside <Text> is an error on Android, which the browser preview does not show.
  render(<Root />, { unstable_validateStringsRenderedWithinText: true });
  await screen.findAllByRole('button');
}

/** Presses the button with each name in order, waiting for each to appear. */
export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    const button = await screen.findByRole('button', { name });
    await act(async () => fireEvent.press(button));
  }
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
