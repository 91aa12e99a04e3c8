import { useStore } from 'zustand';
import { useAccount, useIsOnline } from '../../hooks/useRuntime';

/** `{ isUploaded, progress, error }` for one of a form's photos. Offline, a failed upload is only waiting. */
export default function useUploadState({ id, fileName }) {
  const { drafts } = useAccount();
  const isOnline = useIsOnline();
  const uploadedId = useStore(drafts.store, (state) => state.uploadedIds[fileName]);
  const upload = useStore(drafts.uploadStore, (state) => state[fileName]);
  return { isUploaded: Boolean(id ?? uploadedId), ...(isOnline && upload) };
}
