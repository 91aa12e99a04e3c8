import { showErrorToast, showInfoToast } from '../../utils/feedback';
import { MAX_PHOTO_COUNT } from '../../utils/listingForm';
import { formatCount } from '../../utils/text';

/** Brings photos from the library or the camera into a draft. `appendPhoto(id, fileName)` receives each stored file. */
export function createPhotoSelection({ photoPicker, storage, directory, appendPhoto }) {
  const countFreeSlots = (id) => MAX_PHOTO_COUNT - (storage.getDraft(id)?.form.photos.length ?? MAX_PHOTO_COUNT);

  async function importPhotos(id, uris) {
    // Some Android pickers ignore the selection limit.
    const acceptedUris = uris.slice(0, countFreeSlots(id));
    if (acceptedUris.length < uris.length) showInfoToast(`A listing can have ${MAX_PHOTO_COUNT} photos at most`);

    let failureCount = 0;
    // One at a time, since a decoded camera photo takes about 50 MB.
    for (const uri of acceptedUris) {
      try {
        await appendPhoto(id, await directory.savePhoto(uri));
      } catch (error) {
        console.warn('savePhoto failed', error);
        failureCount += 1;
      }
    }
    if (failureCount > 0) showErrorToast(`Couldn't read ${formatCount(failureCount, 'photo')}. Please try another`);
  }

  return {
    /** `source` is 'library' or 'camera'. Resolves to `{ isDenied }` once the photos are in the draft. */
    async addPhotos(id, source) {
      await storage.write({ pickerDraftId: id });
      try {
        const selection =
          source === 'camera' ? photoPicker.takePhoto() : photoPicker.pickFromLibrary(countFreeSlots(id));
        const { uris, isDenied } = await selection;
        await importPhotos(id, uris);
        return { isDenied };
      } finally {
        await storage.write({ pickerDraftId: null });
      }
    },

    /** Adds the photos that were picked while Android had destroyed the app's activity. */
    async recoverPhotos() {
      const { pickerDraftId } = storage.store.getState();
      if (!pickerDraftId) return;
      const { uris } = await photoPicker.readPendingSelection();
      await importPhotos(pickerDraftId, uris);
      await storage.write({ pickerDraftId: null });
      if (uris.length > 0) showInfoToast('Your photos are in your draft, in My Listings');
    },
  };
}
