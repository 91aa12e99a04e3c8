import { randomUUID } from 'expo-crypto';
import {
  buildDraft,
  getCommittedForm,
  hasUnsyncedChanges,
  openListingDraftsStore,
} from '../../stores/listingDraftsStore';
import { buildForm, dropOutdatedErrors } from '../../utils/listingForm';
import { createDraftSync } from './draftSync';
import { startPhotoCleanup } from './photoCleanup';
import { createPhotoSelection } from './photoSelection';
import { createPhotoUploads } from './photoUploads';

/** The account's drafts and unsent edits, with their photos. stores/listingDraftsStore.js describes a draft. */
export async function openDrafts(account) {
  const { photoFiles, photoPicker } = account.adapters;
  const storage = await openListingDraftsStore(account.userId);
  const directory = await photoFiles.openDirectory(`draft-photos-${account.userId}`);
  const uploads = createPhotoUploads(account, storage, directory);
  const sync = createDraftSync(account, storage, uploads);
  const selection = createPhotoSelection({ photoPicker, storage, directory, appendPhoto });

  async function updateForm(id, changes) {
    const draft = storage.getDraft(id);
    if (!draft) return;
    const form = { ...draft.form, ...changes };
    const fieldErrors = dropOutdatedErrors(draft.fieldErrors, changes, form);
    await storage.updateDraft(id, { form, fieldErrors, isRefused: false, updatedAt: Date.now() });
  }

  async function appendPhoto(id, fileName) {
    const draft = storage.getDraft(id);
    if (!draft) return directory.deletePhoto(fileName);
    await updateForm(id, { photos: [...draft.form.photos, { fileName }] });
    sync.syncDrafts();
  }

  async function recoverPhotos() {
    await selection.recoverPhotos().catch((error) => console.warn('recoverPhotos failed', error));
    sync.syncDrafts();
  }

  return {
    store: storage.store,
    uploadStore: uploads.store,
    getPhotoUri: directory.getUri,
    deleteFiles: directory.deleteAll,
    updateForm,
    recoverPhotos,
    addPhotos: selection.addPhotos,
    retryUpload: uploads.uploadFile,
    acquireDraft: sync.acquireDraft,
    publishDraft: sync.publishDraft,
    submitChanges: sync.submitChanges,
    flushDraft: sync.flushDraft,

    /** Starts a blank draft, which is dropped unless it is changed. */
    async createDraft(id, prefilledFields) {
      const form = buildForm(prefilledFields);
      if (!storage.getDraft(id)) await storage.putDraft(buildDraft({ id, form, savedForm: form }));
    },

    /** Starts a working copy of the server's listing, unless the device has changes to it or as new a version. */
    async loadListing(listing) {
      const { id, version, status } = listing;
      const draft = storage.getDraft(id);
      if (draft && (hasUnsyncedChanges(draft) || draft.version >= version)) return;
      const form = buildForm(listing);
      await storage.putDraft(buildDraft({ id, version, form, savedForm: form, isPublished: status !== 'draft' }));
    },

    /** Starts a draft with the fields of `form`, and returns its id. */
    duplicateForm(form) {
      const id = randomUUID();
      storage.putDraft(buildDraft({ id, form }));
      return id;
    },

    discardChanges: (id) =>
      storage.updateDraft(id, { form: getCommittedForm(storage.getDraft(id)), fieldErrors: {}, isRefused: false }),

    /** Deletes the listing from the device now, and from the server through the write queue. */
    async deleteListing(id, { isSilent = false } = {}) {
      const draft = storage.getDraft(id);
      const isDeviceOnly = draft?.version === null && draft.unconfirmedInput === null;
      await storage.removeDraft(id);
      if (!isDeviceOnly) await account.writeQueue.enqueue('deleteListing', { listingId: id, isSilent });
    },

    /** Starts syncing, and returns the function that stops it. */
    start() {
      const stopFunctions = [sync.start(), startPhotoCleanup(storage, directory), storage.close];
      recoverPhotos();
      return () => stopFunctions.forEach((stop) => stop());
    },
  };
}
