import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { useColors } from './theme';
import { type ColorName, type Hue, SIZES, type Status } from './tokens';

/** A module's hue is a solid tile; a status or `muted` is a tinted one. */
export type Tone = Hue | Status | 'muted';

function getToneColors(tone: Tone): { background: ColorName; foreground: ColorName } {
  switch (tone) {
    case 'danger':
    case 'warning':
    case 'success':
      return { background: `${tone}Tint`, foreground: tone };
    case 'muted':
      return { background: 'track', foreground: 'body' };
    default:
      return { background: tone, foreground: 'onHue' };
  }
}

interface IconTileProps {
  icon: LucideIcon;
  tone: Tone;
  size?: number;
}

export function IconTile({ icon, tone, size = SIZES.iconTile }: IconTileProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = getToneColors(tone);
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
