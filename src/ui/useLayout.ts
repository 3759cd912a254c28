import { useWindowDimensions } from 'react-native';

const WIDE_MIN_WIDTH = 760;
const TALL_MIN_HEIGHT = 700;
const LARGE_TEXT_MIN_SCALE = 1.5;
const COMPACT_MAX_WIDTH = 350;

interface Layout {
  /** Two panes fit side by side. */
  isWide: boolean;
  /** A tablet's window: wide, and also tall enough for larger pictures. */
  isSpacious: boolean;
  /** The window is narrow or the font is large, so side-by-side text must stack. */
  isCompact: boolean;
  /** The window is compact, or wide and low, so a large picture would push the content out of view. */
  isSpaceLimited: boolean;
  /** Text needs the width that decorative icons would take. */
  hasLargeText: boolean;
  /** Both `isCompact` and `hasLargeText`: text shares its line with no icon or labelled button. */
  needsFullWidth: boolean;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const scaledWidth = width / Math.max(fontScale, 1);
  const isWide = scaledWidth >= WIDE_MIN_WIDTH;
  const isCompact = scaledWidth < COMPACT_MAX_WIDTH;
  const hasLargeText = fontScale >= LARGE_TEXT_MIN_SCALE;
  return {
    isWide,
    isSpacious: isWide && height >= TALL_MIN_HEIGHT,
    isCompact,
    isSpaceLimited: isCompact || (isWide && height < TALL_MIN_HEIGHT),
    hasLargeText,
    needsFullWidth: isCompact && hasLargeText,
  };
}
