import { useIsOnline } from '../../hooks/useRuntime';
import Notice from './Notice';

/** Says that the data on screen is old because `query` failed. Offline, the banner already says so. */
const RefreshErrorNotice = ({ query, subject, style }) => {
  const isOnline = useIsOnline();
  if (!query.isError || !isOnline) return null;
  return (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      message={`Couldn't refresh ${subject}`}
      actionTitle="Retry"
      onAction={() => query.refetch()}
      style={style}
    />
  );
};

export default RefreshErrorNotice;
