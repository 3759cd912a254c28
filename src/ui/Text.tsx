import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from './theme';
import { type ColorName, TYPOGRAPHY } from './tokens';

type Variant = keyof typeof TYPOGRAPHY;

const DEFAULT_COLORS: Partial<Record<Variant, ColorName>> = {
  lead: 'body',
  body: 'body',
  label: 'secondary',
  secondary: 'secondary',
};

/** Like Android's nonlinear scaling, keeps a word of large text within one line. */
const MAX_FONT_SCALES: Partial<Record<Variant, number>> = { hero: 1.2, display: 1.3, title: 1.4 };

export interface TextProps extends NativeTextProps {
  variant?: Variant;
  color?: ColorName;
  isCentered?: boolean;
  /** Uses equal-width digits, for a number that changes while it is read. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = DEFAULT_COLORS[variant] ?? 'text',
  isCentered,
  isTabular,
  style,
  'aria-live': liveRegion,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      // Unlike View, React Native's Text does not translate `aria-live` for Android.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
