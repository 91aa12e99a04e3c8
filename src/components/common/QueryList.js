import { useState } from 'react';
import { ActivityIndicator, FlatList, RefreshControl, StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useRuntime';
import { colors, spacing } from '../../theme';
import Notice from './Notice';
import QueryFallback from './QueryFallback';

/**
 * A FlatList of `items` from `query`, with its loading, offline, error and empty states, pull to refresh and paging.
 * `subject` completes "Couldn't load …".
 */
const QueryList = ({ query, items, subject, skeletonLayout, emptyState, contentContainerStyle, ...listProps }) => {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  };

  const handleEndReached = () => {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  };

  if (items.length === 0 && (query.data === undefined || query.isError)) {
    return <QueryFallback query={query} subject={subject} skeletonLayout={skeletonLayout} />;
  }

  const errorNotice = query.isError && isOnline && (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      message={`Couldn't refresh ${subject}`}
      actionTitle="Retry"
      onAction={() => query.refetch()}
      style={styles.notice}
    />
  );

  return (
    <>
      {errorNotice}
      <FlatList
        data={items}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentContainerStyle]}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing && isOnline}
            onRefresh={handleRefresh}
            colors={[colors.action]}
            tintColor={colors.action}
          />
        }
        onEndReached={handleEndReached}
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
