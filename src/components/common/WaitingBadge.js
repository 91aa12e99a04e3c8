import { useIsOnline } from '../../hooks/useRuntime';
import Badge from './Badge';

/** Marks a change that is in the write queue. */
const WaitingBadge = ({ style }) => (
  <Badge title={useIsOnline() ? 'Sending…' : 'Waiting for network'} icon="time-outline" tone="warning" style={style} />
);

export default WaitingBadge;
