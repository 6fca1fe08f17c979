import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { loadNextPage, type Paged } from '../../hooks/usePaged';
import { space } from '../../styles/theme';
import { QueryFallback } from './QueryFallback';
import { WhileShown } from './WhileShown';

type Query = Pick<Paged<unknown>['query'], 'error' | 'isFetching'> & {
  data: unknown;
  refetch: () => Promise<unknown>;
  hasNextPage?: boolean;
  fetchNextPage?: () => unknown;
};

type Props<Entry> = {
  /** From `usePaged`, or any query with the entries to show. */
  list: { items: readonly Entry[]; query: Query };
  renderItem: (entry: Entry) => ReactElement;
  empty: ReactElement | null;
  /** One column makes it a list. */
  columns?: number;
  /** Scrolls with the grid and spans the screen's whole width. */
  header?: ReactElement;
  /** Room under the last row, such as for a floating button. */
  bottomSpace?: number;
  keyOf?: (entry: Entry) => string;
};

const GAP = space.sm;
const MARGIN = space.lg - GAP / 2;

/** Mounts only the rows in view, loads further pages on the way down, and refreshes on a pull. */
export function PagedGrid<Entry extends object>(props: Props<Entry>) {
  const { list, renderItem, empty, columns = 3, header, bottomSpace = space.lg, keyOf } = props;
  const { items, query } = list;
  const [isRefreshing, setRefreshing] = useState(false);

  function handleRefresh() {
    setRefreshing(true);
    void query.refetch().finally(() => setRefreshing(false));
  }

  return (
    <WhileShown>
      <FlashList
        data={items}
        numColumns={columns}
        keyExtractor={keyOf ?? ((entry, index) => String('id' in entry ? entry.id : index))}
        renderItem={({ item }) => <View style={styles.cell}>{renderItem(item)}</View>}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <View style={!header && styles.empty}>
            {query.data === undefined ? <QueryFallback query={query} /> : empty}
          </View>
        }
        ListFooterComponent={query.hasNextPage ? <QueryFallback query={query} /> : null}
        onEndReached={() => loadNextPage(query)}
        onEndReachedThreshold={1.5}
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        // New entries arrive at the top, where they should be seen.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: MARGIN, paddingBottom: bottomSpace }}
      />
    </WhileShown>
  );
}

const styles = StyleSheet.create({
  cell: { padding: GAP / 2 },
  empty: { paddingTop: 2 * space.xxl },
  header: { marginHorizontal: -MARGIN },
});
