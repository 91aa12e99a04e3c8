import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import useOwnedListing from '../../hooks/useOwnedListing';
import { useAccount, useUser } from '../../hooks/useRuntime';

/** Holds the working copy of `listingId`, or of a new listing, while the editor is mounted. */
export default function useOpenDraft(listingId) {
  // A session can end while the editor is closing. Its draft must not move to the next account.
  const [{ drafts }] = useState(useAccount());
  const [profilePhone] = useState(useUser()?.phone);
  const [id] = useState(() => listingId ?? randomUUID());
  const draft = useStore(drafts.store, (state) => state.drafts[id]);
  const isNew = listingId === undefined;
  const { query, listing } = useOwnedListing(id, { enabled: !isNew && draft?.version !== null });

  useEffect(() => {
    const releaseDraft = drafts.acquireDraft(id);
    if (isNew) drafts.createDraft(id, { contactPhone: profilePhone });
    drafts.recoverPhotos();
    return releaseDraft;
  }, [drafts, id, isNew, profilePhone]);

  useEffect(() => {
    if (listing) drafts.loadListing(listing);
  }, [drafts, listing]);

  return { draft, query };
}
