import { randomUUID } from 'expo-crypto';
import { useCallback } from 'react';

import { useRuntime } from '../../hooks/useRuntime';

/** Returns `recordEvent(kind)`, which queues a view or a contact attempt on the listing. */
export default function useRecordEvent(listingId) {
  const { session, installationId } = useRuntime();
  return useCallback(
    (kind) =>
      session.getAccount().writeQueue.enqueue('recordEvent', { id: randomUUID(), listingId, kind, installationId }),
    [session, installationId, listingId],
  );
}
