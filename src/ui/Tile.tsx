import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { type Hue, RADII, SPACING } from './tokens';
import { Touchable } from './Touchable';

/** At font scale 1, two tiles fit in a row of a 320 dp window. */
const TILE_MIN_WIDTH = 132;

interface TileProps {
  icon: LucideIcon;
  hue: Hue;
  title: string;
  /** Undefined while it loads, or if it cannot be read. */
  value: string | undefined;
  caption: string | undefined;
  needsAttention?: boolean;
  /** Makes the tile one option of a radio group. */
  isSelected?: boolean;
  onPress: () => void;
}

export function Tile(props: TileProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      role={props.isSelected === undefined ? 'button' : 'radio'}
      aria-checked={props.isSelected}
      onPress={props.onPress}
      style={[styles.tile, { backgroundColor: colors.card, minWidth: TILE_MIN_WIDTH * fontScale }]}
    >
      {props.isSelected && <View style={[styles.selection, { borderColor: colors.text }]} />}
      <View style={styles.titleRow}>
        <Icon icon={props.icon} color={props.hue} size={16} />
        <Text variant="label" color={props.hue} style={styles.title}>
          {props.title}
        </Text>
      </View>
      <Text variant="section">{props.value ?? t('common.noValue')}</Text>
      <Text variant="secondary" color={props.needsAttention ? 'warning' : 'secondary'}>
        {props.caption}
      </Text>
    </Touchable>
  );
}

export function TileGrid(props: ViewProps): ReactElement {
  return <View style={styles.grid} {...props} />;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: { flexGrow: 1, flexBasis: '40%', gap: 2, padding: SPACING.lg, borderRadius: RADII.tile },
  selection: { position: 'absolute', inset: 0, borderWidth: 2, borderRadius: RADII.tile },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: 2 },
  title: { flexShrink: 1 },
});
