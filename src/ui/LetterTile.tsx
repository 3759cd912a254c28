import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useColors } from './theme';
import { type Hue, SIZES, SPACING } from './tokens';

const HUES: Hue[] = ['scanner', 'urlFilter', 'firewall', 'parentalControl', 'auditor', 'recovery'];

/** The fallback for an app's icon. One `name` always has the same hue. */
export function LetterTile({ name }: { name: string }): ReactElement {
  const colors = useColors();
  const letter = /[\p{L}\p{N}]/u.exec(name)?.[0] ?? '?';
  const hue = HUES[(letter.charCodeAt(0) + name.length) % HUES.length] ?? 'neutral';
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[hue] }]}>
      <Text variant="heading" color="onHue" allowFontScaling={false}>
        {letter.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZES.iconTile,
    height: SIZES.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SPACING.md,
  },
});
