import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from './Divider';
import { SectionTitle } from './SectionTitle';
import { useColors } from './theme';
import { RADII, SPACING } from './tokens';

interface ListGroupItemProps extends PropsWithChildren {
  index: number;
  itemCount: number;
}

/** One row's part of the group's card, so that a virtualized list can draw the same card. */
export function ListGroupItem({ index, itemCount, children }: ListGroupItemProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.item,
        { backgroundColor: colors.card },
        index === 0 && styles.first,
        index === itemCount - 1 && styles.last,
      ]}
    >
      {index > 0 && <Divider inset={SPACING.lg} />}
      {children}
    </View>
  );
}

/** A card of rows with dividers between them. */
export function ListGroup({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactElement {
  const rows = Children.toArray(children);
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <View>
        {Children.map(rows, (row, index) => (
          <ListGroupItem index={index} itemCount={rows.length}>
            {row}
          </ListGroupItem>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  item: { overflow: 'hidden' },
  first: { borderTopLeftRadius: RADII.list, borderTopRightRadius: RADII.list },
  last: { borderBottomLeftRadius: RADII.list, borderBottomRightRadius: RADII.list },
});
