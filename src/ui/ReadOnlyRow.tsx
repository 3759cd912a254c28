import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { getFocusRing } from './focus/focus-ring';
import { useFocusTarget } from './focus/useFocusTarget';
import { useColors } from './theme';
import { RADII } from './tokens';

/**
 * Texts that a screen reader reads as one. Android makes every `accessible` view a D-pad stop,
 * so the row has a ring, dimmer than a control's.
 */
export function ReadOnlyRow({ style, ...props }: ViewProps): ReactElement {
  const colors = useColors();
  const focus = useFocusTarget('readOnly');
  return (
    <View
      accessible
      hasTVPreferredFocus={focus.isFocusRequested}
      onFocus={focus.onFocus}
      onBlur={focus.onBlur}
      style={[styles.row, style, focus.isFocused && getFocusRing(colors.outline, true)]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ row: { borderRadius: RADII.list } });
