import { createContext, use } from 'react';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './tokens';

export const ColorSchemeContext = createContext<'light' | 'dark'>('light');

export function useColors(): Colors {
  return use(ColorSchemeContext) === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
