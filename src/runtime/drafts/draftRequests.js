import { randomUUID } from 'expo-crypto';
import { buildDraft, isSameData } from '../../stores/listingDraftsStore';
import { showErrorToast } from '../../utils/feedback';
import { buildInput, findInputErrors } from '../../utils/listingForm';
import { cacheOwnedListing, refreshOwnedListing } from '../ownedListingsCache';
import FormError from './FormError';

const CONFLICT_MESSAGES = {
  version_conflict: 'This listing was changed on another phone. Your version is kept as a separate draft',
  listing_removed: 'This listing has been deleted. Your changes are kept as a new draft',
};

/** True when the draft's text has moved to a new draft, and the user has been told. */
export const isConflict = (error) => error.code in CONFLICT_MESSAGES;

/** After a 401 a request waits for the account's next sign-in. */
export const isFinalRefusal = (error) => Boolean(error.isRefusal) && error.status !== 401;

/** The server calls for one draft. The caller runs them one at a time for each draft. */
export function createDraftRequests(account, storage, uploads) {
  const { listings } = account.services;

  function requireDraft(id) {
    const draft = storage.getDraft(id);
    if (!draft) throw new Error(`Draft ${id} was deleted or its session ended`);
    return draft;
  }

  async function putInput(id, input) {
    await storage.updateDraft(id, { unconfirmedInput: input });
    const listing = await listings.saveListing(id, { ...input, version: requireDraft(id).version });
    await storage.updateDraft(id, { version: listing.version, unconfirmedInput: null });
    return listing;
  }

  /** The server accepts a repeated body at any version, which tells this device's lost save from another's edit. */
  async function repeatUnconfirmedSave(id, nextInput) {
    const { unconfirmedInput } = requireDraft(id);
    if (!unconfirmedInput || isSameData(unconfirmedInput, nextInput)) return;
    try {
      await putInput(id, unconfirmedInput);
    } catch (error) {
      // A body that is invalid now was not stored the first time either.
      if (error.status !== 400) throw error;
    }
  }

  async function sendForm(id, form) {
    const inputErrors = findInputErrors(form);
    if (Object.keys(inputErrors).length > 0) throw new FormError(inputErrors);

    await uploads.uploadFormPhotos(form);
    const input = buildInput(form, storage.store.getState().uploadedIds);
    await repeatUnconfirmedSave(id, input);
    const listing = await putInput(id, input);

    await cacheOwnedListing(account, id, listing);
    const { submittedForm } = requireDraft(id);
    await storage.updateDraft(id, {
      savedForm: form,
      submittedForm: submittedForm === form ? null : submittedForm,
      isRefused: false,
    });
  }

  /** Leaves the server's listing as it is, and keeps this device's text under a new id. */
  async function moveToNewDraft(draft) {
    const copy = buildDraft({ id: randomUUID(), form: draft.form });
    const original = { ...draft, savedForm: draft.form, submittedForm: null, unconfirmedInput: null };
    await storage.write(({ drafts }) => ({ drafts: { ...drafts, [original.id]: original, [copy.id]: copy } }));
    refreshOwnedListing(account, draft.id);
  }

  async function recordRefusal(draft, form, error) {
    if (isConflict(error)) {
      await moveToNewDraft(draft);
      showErrorToast(CONFLICT_MESSAGES[error.code]);
      return;
    }
    await storage.updateDraft(draft.id, {
      fieldErrors: error.fieldErrors,
      isRefused: isSameData(draft.form, form),
      submittedForm: draft.submittedForm === form ? null : draft.submittedForm,
      // A FormError says nothing about an earlier request.
      unconfirmedInput: error instanceof FormError ? draft.unconfirmedInput : null,
    });
  }

  /** Uploads the form's photos and saves it. A refusal is recorded on the draft, and thrown. */
  async function saveForm(id, form) {
    try {
      await sendForm(id, form);
    } catch (error) {
      if (isFinalRefusal(error)) await recordRefusal(requireDraft(id), form, error);
      throw error;
    }
  }

  /** After a publish call with no response, finds out whether the draft is now an edit to a published listing. */
  async function confirmPublish(id) {
    if (!requireDraft(id).isPublishUnconfirmed) return;
    const { status, version } = await listings.getListing(id);
    const wasPublished = !['draft', 'removed'].includes(status) && version === requireDraft(id).version + 1;
    await storage.updateDraft(id, { isPublishUnconfirmed: false, ...(wasPublished && { isPublished: true, version }) });
  }

  async function publishDraft(id) {
    await confirmPublish(id);
    await saveForm(id, requireDraft(id).form);
    await storage.updateDraft(id, { isPublishUnconfirmed: true, fieldErrors: {} });
    try {
      const listing = await listings.publishListing(id);
      await storage.updateDraft(id, { isPublishUnconfirmed: false, isPublished: true, version: listing.version });
      await cacheOwnedListing(account, id, listing);
      return listing;
    } catch (error) {
      if (error.isRefusal)
        await storage.updateDraft(id, { isPublishUnconfirmed: false, fieldErrors: error.fieldErrors });
      throw error;
    }
  }

  return { saveForm, confirmPublish, publishDraft };
}
