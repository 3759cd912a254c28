import { useWindowDimensions } from 'react-native';

const WIDE_MIN_WIDTH = 760;
const COMPACT_MAX_WIDTH = 350;

interface Layout {
  /** Two panes fit side by side. */
  isWide: boolean;
  /** The window is narrow or the font is large, so side-by-side text must stack. */
  isCompact: boolean;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / Math.max(fontScale, 1);
  return { isWide: scaledWidth >= WIDE_MIN_WIDTH, isCompact: scaledWidth < COMPACT_MAX_WIDTH };
}
