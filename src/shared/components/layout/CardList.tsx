import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../design/tokens';
import { useContentStyle } from './useContentStyle';

interface CardListProps<Item> {
  /** Undefined while loading. */
  items: readonly Item[] | undefined;
  getKey: (item: Item) => string;
  renderCard: (item: Item) => ReactNode;
  header?: ReactNode;
  empty?: ReactElement;
  onEndReached?: () => void;
  hasAddButton?: boolean;
}

/** A screen's virtualised column of cards. */
export function CardList<Item>({
  items,
  getKey,
  renderCard,
  header,
  empty,
  onEndReached,
  hasAddButton,
}: CardListProps<Item>) {
  const contentStyle = useContentStyle(hasAddButton);
  if (!items) return null;
  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={styles.card}>{renderCard(item)}</View>}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={empty}
      onEndReached={onEndReached}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  card: { gap: spacing.sm, paddingBottom: spacing.sm },
});
