import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createRootComponent } from '../../src/app/create-root-component';
import type { TestApp } from './test-app';

type RenderedNode = string | { type: string; children: RenderedNode[] | null };

function listStringsOutsideText(node: RenderedNode): string[] {
  if (typeof node === 'string') {
    return [node];
  }
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listStringsOutsideText);
}

/** A string outside `<Text>` is an error on Android, but not in the test renderer or the browser. */
function assertNoStringsOutsideText() {
  expect([screen.toJSON() ?? []].flat().flatMap(listStringsOutsideText)).toEqual([]);
}

/** Renders the real root component and waits for its first screen. */
export async function renderApp({ services }: Pick<TestApp, 'services'>) {
  const Root = createRootComponent(services);
  render(<Root />);
  await screen.findAllByRole('button');
  assertNoStringsOutsideText();
}

/** Presses the button with each name in order, waiting for each to appear. */
export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    const button = await screen.findByRole('button', { name });
    await act(async () => fireEvent.press(button));
    assertNoStringsOutsideText();
  }
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
