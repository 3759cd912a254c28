import type { Clipboard } from '../../src/platform/clipboard';

export interface SimulatedClipboard extends Clipboard {
  text: string | null;
}

export function createClipboard(onChange = (): void => {}): SimulatedClipboard {
  const clipboard: SimulatedClipboard = {
    text: null,
    async copyText(text) {
      clipboard.text = text;
      onChange();
    },
  };
  return clipboard;
}
