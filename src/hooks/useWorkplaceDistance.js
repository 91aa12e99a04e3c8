import { formatDistance, measureDistance } from '../utils/distance';
import { useDeviceStore } from './useRuntime';

/** "1.8 km from work", or null when the renter has set no workplace. */
export default function useWorkplaceDistance(point) {
  const workplace = useDeviceStore('history', (state) => state.workplace);
  return workplace && `${formatDistance(measureDistance(workplace, point))} from ${workplace.kind ?? 'work'}`;
}
