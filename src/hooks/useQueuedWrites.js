import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAccount } from './useRuntime';

/** The account's unsent writes that pass `predicate`, oldest first, for showing them as waiting. */
export default function useQueuedWrites(predicate) {
  return useStore(
    useAccount().writeQueue.store,
    useShallow((state) => state.writes.filter(predicate)),
  );
}
