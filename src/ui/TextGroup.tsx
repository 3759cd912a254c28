import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useIsTv } from './focus/focus-context';

/**
 * A part of a card that a screen reader reads as one. On a TV it is a plain view, because
 * `accessible` would make it a D-pad stop with no ring.
 */
export function TextGroup(props: ViewProps): ReactElement {
  return <View {...props} accessible={!useIsTv()} />;
}
