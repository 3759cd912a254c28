import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from './theme';
import { SIZES } from './tokens';

export function Divider({ inset = 0 }: { inset?: number }): ReactElement {
  const colors = useColors();
  return (
    <View
      style={{ height: SIZES.divider, marginHorizontal: inset, backgroundColor: colors.divider }}
    />
  );
}
