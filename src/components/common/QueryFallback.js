import EmptyState from './EmptyState';
import Skeleton from './Skeleton';

/** What a screen shows while `query` has no data: offline, an error with Retry, or a skeleton. */
const QueryFallback = ({ query, subject, skeletonLayout }) => {
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="No connection"
        message={`We'll load ${subject} as soon as you are back online.`}
      />
    );
  }
  if (query.isError && !query.isFetching) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={`Couldn't load ${subject}`}
        message={query.error.message}
        actionTitle="Retry"
        onAction={() => query.refetch()}
      />
    );
  }
  return <Skeleton layout={skeletonLayout} />;
};

export default QueryFallback;
