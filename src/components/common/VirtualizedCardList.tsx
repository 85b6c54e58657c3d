import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { spacing } from '../../theme';
import { Card } from './Card';
import { Divider } from './Divider';

interface VirtualizedCardListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  /** The card's content when `items` is empty. */
  emptyRow: ReactElement;
  header: ReactElement;
  footer: ReactElement;
}

/**
 * The whole content of a `Screen` with `isScrollable={false}`: `header`, a card with any number of
 * rows, then `footer`.
 */
export function VirtualizedCardList<Item>({
  items,
  getKey,
  renderRow,
  emptyRow,
  header,
  footer,
}: VirtualizedCardListProps<Item>): ReactElement {
  function renderCardSegment({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    const isFirst = index === 0;
    const isLast = index === items.length - 1;
    return (
      <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
        <Card isList style={[!isFirst && styles.joinedTop, !isLast && styles.joinedBottom]}>
          {!isFirst && <Divider />}
          {renderRow(item)}
        </Card>
      </View>
    );
  }

  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={renderCardSegment}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      // Android's default detaches an off-screen text input, so a form could not focus it.
      removeClippedSubviews={false}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={[styles.section, styles.header]}
      ListEmptyComponent={
        <Card isList style={styles.emptyCard}>
          {emptyRow}
        </Card>
      }
      ListFooterComponent={footer}
      ListFooterComponentStyle={[styles.section, styles.footer]}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingHorizontal: spacing.lg },
  header: { paddingTop: spacing.xs },
  footer: { paddingBottom: spacing.lg },
  emptyCard: { marginHorizontal: spacing.lg, marginVertical: spacing.md },
  // Clips the shadow that a segment would cast on the adjacent ones.
  cell: { paddingHorizontal: spacing.lg, overflow: 'hidden' },
  firstCell: { paddingTop: spacing.md },
  lastCell: { paddingBottom: spacing.md },
  joinedTop: { paddingTop: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBottom: { paddingBottom: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
