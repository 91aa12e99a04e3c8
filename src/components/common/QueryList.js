import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';

import useRefreshControl from '../../hooks/useRefreshControl';
import { colors, spacing } from '../../theme';
import { loadNextPage } from '../../utils/paging';
import QueryFallback from './QueryFallback';
import RefreshErrorNotice from './RefreshErrorNotice';

/**
 * A FlatList of `items` from `query`, with its loading, offline, error and empty states, pull to refresh and paging.
 * `subject` completes "Couldn't load …".
 */
const QueryList = ({ query, items, subject, skeletonLayout, emptyState, contentContainerStyle, ...listProps }) => {
  const refreshControl = useRefreshControl(query.refetch);

  if (items.length === 0 && (query.data === undefined || query.isError)) {
    return <QueryFallback query={query} subject={subject} skeletonLayout={skeletonLayout} />;
  }

  return (
    <>
      <RefreshErrorNotice query={query} subject={subject} style={styles.notice} />
      <FlatList
        data={items}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentContainerStyle]}
        refreshControl={refreshControl}
        onEndReached={() => loadNextPage(query)}
        ListEmptyComponent={emptyState}
        ListFooterComponent={query.isFetchingNextPage ? <ActivityIndicator color={colors.action} /> : null}
        {...listProps}
      />
    </>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter },
  notice: { marginHorizontal: spacing.gutter, marginTop: spacing.md },
});

export default QueryList;
