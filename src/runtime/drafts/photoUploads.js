import { createStore } from 'zustand';
import { listFileNames } from '../../utils/listingForm';
import { isFinalRefusal } from './draftRequests';
import FormError from './FormError';

const MISSING_FILE_MESSAGE = 'This photo is no longer on your phone. Remove it and add it again';

/** Uploads the drafts' photos one at a time, so that each has the whole of a slow connection. */
export function createPhotoUploads(account, storage, directory) {
  /** `{ progress }` while a file waits or uploads, and `{ error }` after a failure, by file name. */
  const store = createStore(() => ({}));
  const pendingUploads = new Map();
  let lastUpload = Promise.resolve();

  async function sendFile(fileName) {
    const uploadPart = directory.getUploadPart(fileName);
    if (!uploadPart) throw new FormError({ photoIds: MISSING_FILE_MESSAGE });

    const { id } = await account.services.photos.uploadPhoto(uploadPart, (progress) =>
      store.setState({ [fileName]: { progress } }),
    );
    await storage.write(({ uploadedIds }) => ({ uploadedIds: { ...uploadedIds, [fileName]: id } }));
  }

  const isInUse = (fileName) =>
    storage.listDrafts().some((draft) => listFileNames(draft.submittedForm ?? draft.form).includes(fileName));

  /** Resolves to the error, or to null after a success. */
  async function attemptUpload(fileName) {
    try {
      if (isInUse(fileName)) await sendFile(fileName);
      store.setState({ [fileName]: undefined });
      return null;
    } catch (error) {
      store.setState({ [fileName]: { error: error.message } });
      return error;
    } finally {
      pendingUploads.delete(fileName);
    }
  }

  /** Starts the file's upload unless it is done or under way. Resolves as attemptUpload does. */
  async function uploadFile(fileName) {
    if (storage.store.getState().uploadedIds[fileName]) return null;
    if (!pendingUploads.has(fileName)) {
      store.setState({ [fileName]: { progress: 0 } });
      lastUpload = lastUpload.then(() => attemptUpload(fileName));
      pendingUploads.set(fileName, lastUpload);
    }
    return pendingUploads.get(fileName);
  }

  /** Resolves once every photo of `form` has an id, and rejects with the first failure. */
  async function uploadFormPhotos(form) {
    const error = (await Promise.all(listFileNames(form).map(uploadFile))).find(Boolean);
    if (!error) return;
    throw isFinalRefusal(error) ? new FormError({ photoIds: error.message }) : error;
  }

  return { store, uploadFile, uploadFormPhotos };
}
