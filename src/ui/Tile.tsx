import type { LucideIcon } from 'lucide-react-native';
import { createContext, type ReactElement, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { DashboardContext } from './dashboard-context';
import { useIsTv } from './focus/focus-context';
import { Icon } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { type Hue, RADII, SPACING, TV_MARGINS } from './tokens';
import { Touchable } from './Touchable';

/** At font scale 1, two tiles fit in a row of a 320 dp window. */
const TILE_MIN_WIDTH = 132;
/** Every title fits in one line. */
const TILE_PREFERRED_WIDTH = 160;
/** A part of the sixth tile is visible, which shows that the row scrolls. */
const DASHBOARD_TILE_WIDTH = 148;

const ColumnCountContext = createContext<2 | 4>(2);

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

function GridTile(props: TileProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  // On a TV, a border in the text color would look like the focus ring.
  const selectionColor = colors[useIsTv() ? props.hue : 'text'];
  const flexBasis = use(ColumnCountContext) === 4 ? '20%' : '40%';
  return (
    <Touchable
      role={props.isSelected === undefined ? 'button' : 'radio'}
      aria-checked={props.isSelected}
      onPress={props.onPress}
      style={[
        styles.tile,
        { backgroundColor: colors.card, flexBasis, minWidth: TILE_MIN_WIDTH * fontScale },
      ]}
    >
      {props.isSelected && <View style={[styles.selection, { borderColor: selectionColor }]} />}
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

function DashboardTile(props: TileProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const minWidth = DASHBOARD_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable
      onPress={props.onPress}
      style={[styles.dashboardTile, { backgroundColor: colors.card, minWidth }]}
    >
      <Icon icon={props.icon} color={props.hue} size={28} />
      <View style={styles.dashboardTexts}>
        <Text variant="heading">{props.title}</Text>
        <Text color={props.needsAttention ? 'warning' : 'secondary'}>
          {props.value ?? t('common.noValue')}
        </Text>
      </View>
    </Touchable>
  );
}

export function Tile(props: TileProps): ReactElement {
  return use(DashboardContext) ? <DashboardTile {...props} /> : <GridTile {...props} />;
}

/** Two columns, or four where they fit. On the TV's Home, one row that scrolls. */
export function TileGrid(props: ViewProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isTv = useIsTv();
  const [width, setWidth] = useState(0);
  if (use(DashboardContext)) {
    return (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        fadingEdgeLength={TV_MARGINS.horizontal}
        style={styles.rowViewport}
        contentContainerStyle={styles.row}
        {...props}
      />
    );
  }
  const minTileWidth = (isTv ? TILE_MIN_WIDTH : TILE_PREFERRED_WIDTH) * fontScale;
  const columnCount = width >= 4 * minTileWidth + 3 * SPACING.md ? 4 : 2;
  return (
    <ColumnCountContext value={columnCount}>
      <View
        style={styles.grid}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        {...props}
      />
    </ColumnCountContext>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: { flexGrow: 1, gap: 2, padding: SPACING.lg, borderRadius: RADII.tile },
  rowViewport: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  row: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  dashboardTile: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.tile },
  dashboardTexts: { gap: 2 },
  selection: { position: 'absolute', inset: 0, borderWidth: 2, borderRadius: RADII.tile },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: 2 },
  title: { flexShrink: 1 },
});
