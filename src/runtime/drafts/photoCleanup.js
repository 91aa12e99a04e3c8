import { listFileNames } from '../../utils/listingForm';

function listUsedFileNames({ drafts }) {
  return Object.values(drafts)
    .flatMap((draft) => [draft.form, draft.submittedForm, draft.savedForm])
    .filter(Boolean)
    .flatMap(listFileNames);
}

/** Deletes a photo's file when the last draft stops using it. Returns the function that stops the clean-up. */
export function startPhotoCleanup(storage, directory) {
  return storage.store.subscribe((state, previousState) => {
    const usedFileNames = new Set(listUsedFileNames(state));
    for (const fileName of new Set(listUsedFileNames(previousState))) {
      if (usedFileNames.has(fileName)) continue;
      directory.deletePhoto(fileName).catch((error) => console.warn('deletePhoto failed', error));
      storage.write(({ uploadedIds: { [fileName]: removedId, ...uploadedIds } }) => ({ uploadedIds }));
    }
  });
}
