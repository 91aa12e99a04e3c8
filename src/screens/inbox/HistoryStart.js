import { ActivityIndicator } from 'react-native';

import Notice from '../../components/common/Notice';
import { useIsOnline } from '../../hooks/useRuntime';
import { colors } from '../../theme';
import PaymentCaution from './PaymentCaution';

/** What stands above the oldest loaded message: the caution that opens a thread, or the state of the earlier ones. */
const HistoryStart = ({ history, userRole }) => {
  const isOnline = useIsOnline();
  const { query, isLoaded, hasOlder, olderStatus, loadOlder } = history;

  if (isLoaded && !hasOlder) return <PaymentCaution userRole={userRole} />;
  if (!isOnline) {
    return <Notice tone="neutral" icon="cloud-offline-outline" message="Earlier messages need a connection" />;
  }
  if (isLoaded ? olderStatus === 'pending' : query.isFetching) {
    return <ActivityIndicator aria-label="Loading earlier messages" color={colors.action} />;
  }
  const hasFailed = !isLoaded || olderStatus === 'error';
  return (
    <Notice
      tone={hasFailed ? 'danger' : 'neutral'}
      icon={hasFailed ? 'alert-circle-outline' : 'time-outline'}
      message={hasFailed ? "Couldn't load earlier messages" : 'Earlier messages'}
      actionTitle={hasFailed ? 'Try again' : 'Show'}
      onAction={isLoaded ? loadOlder : () => query.refetch()}
    />
  );
};

export default HistoryStart;
