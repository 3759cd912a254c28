import type { ViewStyle } from 'react-native';

const RING_WIDTH = 3;
const RING_GAP = 2;

export function getFocusRing(color: string, isInset: boolean): ViewStyle {
  return {
    outlineStyle: 'solid',
    outlineWidth: RING_WIDTH,
    outlineColor: color,
    outlineOffset: isInset ? -RING_WIDTH : RING_GAP,
  };
}
