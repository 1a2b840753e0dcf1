import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { BrewEntry } from '../../domain/brewEntry';
import { SPACING } from '../../theme';
import { useContentInsets } from '../ui/useContentInsets';
import { BrewRow, type BrewRowProps } from './BrewRow';

// Each row holds a drawing, so the list renders fewer rows at a time than it does by default.
const INITIAL_ROW_COUNT = 7;
const BATCH_ROW_COUNT = 4;
const WINDOW_SCREEN_COUNT = 5;

interface BrewListProps extends Omit<BrewRowProps, 'entry'> {
  entries: BrewEntry[];
  header: ReactElement | null;
  emptyState: ReactElement;
  /** The list scrolls to its top whenever this value changes. */
  scrollResetKey?: unknown;
}

function RowSeparator() {
  return <View style={styles.separator} />;
}

/** The virtualized body of a screen that lists brews. */
export function BrewList({
  entries,
  header,
  emptyState,
  scrollResetKey,
  ...rowProps
}: BrewListProps) {
  const contentInsets = useContentInsets();
  const listRef = useRef<FlatList<BrewEntry>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlatList
      ref={listRef}
      data={entries}
      renderItem={({ item }) => <BrewRow entry={item} {...rowProps} />}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={BATCH_ROW_COUNT}
      windowSize={WINDOW_SCREEN_COUNT}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentInsets}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginBottom: SPACING.md },
  separator: { height: SPACING.sm },
});
