import { createContext } from 'react';

interface ScreenContextValue {
  isFocused: boolean;
  /** Undefined on the first screen of the stack. */
  goBack?: () => void;
}

/** Supplied by the navigator. The default suits a screen that is shown without one. */
export const ScreenContext = createContext<ScreenContextValue>({ isFocused: true });
