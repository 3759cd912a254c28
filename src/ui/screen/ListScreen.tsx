import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroupItem } from '../ListGroup';
import { SPACING } from '../tokens';
import { QueryFallback, type QueryFallbackProps } from './QueryFallback';
import { ScreenFrame, type ScreenFrameProps, useContentPadding } from './ScreenFrame';

export interface ListScreenProps<Item> extends ScreenFrameProps, QueryFallbackProps {
  items: readonly Item[] | undefined;
  getKey: (item: Item) => string;
  /** Item views are recycled: keep per-item state in the screen's hook. */
  renderItem: (item: Item) => ReactElement;
  /** `rows` share one card; `cards` draw their own. */
  layout?: 'rows' | 'cards';
  empty: ReactElement | null;
  beforeItems?: ReactNode;
  afterItems?: ReactNode;
  /** A change resets the scroll position. */
  listKey?: string;
  /** Called when the end is less than two viewports away. */
  onEndReached?: () => void;
}

/** The root of a screen with a virtualized list. Shows error, loading, empty or content, in that order. */
export function ListScreen<Item>({
  query,
  errorMessage,
  skeleton,
  items,
  getKey,
  renderItem,
  layout = 'rows',
  empty,
  beforeItems,
  afterItems,
  listKey,
  onEndReached,
  ...frameProps
}: ListScreenProps<Item>): ReactElement {
  const contentPadding = useContentPadding(frameProps.maxWidth);
  const isLoaded = query.status === 'success';
  const data = isLoaded && items ? items : [];
  return (
    <ScreenFrame {...frameProps}>
      <FlashList
        key={listKey}
        data={data}
        keyExtractor={getKey}
        renderItem={({ item, index }) =>
          layout === 'rows' ? (
            <ListGroupItem index={index} itemCount={data.length}>
              {renderItem(item)}
            </ListGroupItem>
          ) : (
            <View style={index > 0 && styles.spaced}>{renderItem(item)}</View>
          )
        }
        ListHeaderComponent={beforeItems ? <View style={styles.before}>{beforeItems}</View> : null}
        ListEmptyComponent={
          isLoaded ? (
            empty
          ) : (
            <QueryFallback query={query} errorMessage={errorMessage} skeleton={skeleton} />
          )
        }
        ListFooterComponent={afterItems ? <View style={styles.after}>{afterItems}</View> : null}
        // Otherwise an item that Undo puts back at the top is inserted above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentPadding}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingTop: SPACING.md },
  before: { gap: SPACING.md, paddingBottom: SPACING.md },
  after: { gap: SPACING.md, paddingTop: SPACING.md },
});
