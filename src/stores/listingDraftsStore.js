import { buildAccountKey, openPersistedStore } from './persistence';

/**
 * The device's working copy of a listing: a draft, or an edit to a published listing. It exists while the editor is
 * open or the server lacks some of it.
 * @typedef {object} Draft
 * @property {string} id The listing's id.
 * @property {boolean} isPublished
 * @property {number | null} version The server's version that `form` is based on. Null until the first save.
 * @property {object} form The editor's fields, from utils/listingForm.js.
 * @property {object | null} savedForm The form that needs no saving: the server's, or the blank one.
 * @property {object | null} submittedForm The form as it was at "Save changes", until the server has it.
 * @property {object | null} unconfirmedInput The body of a save that has had no response.
 * @property {boolean} isPublishUnconfirmed True while a publish call has had no response.
 * @property {boolean} isRefused True from a refused save until the next change.
 * @property {Record<string, string>} fieldErrors
 * @property {number} updatedAt Milliseconds since the epoch.
 */

/** @returns {Draft} */
export function buildDraft(fields) {
  return {
    isPublished: false,
    version: null,
    savedForm: null,
    submittedForm: null,
    unconfirmedInput: null,
    isPublishUnconfirmed: false,
    isRefused: false,
    fieldErrors: {},
    updatedAt: Date.now(),
    ...fields,
  };
}

export const isSameData = (first, second) => JSON.stringify(first) === JSON.stringify(second);

/** The form that "Discard changes" returns to. */
export const getCommittedForm = (draft) => draft.submittedForm ?? draft.savedForm;

export function hasUnsyncedChanges(draft) {
  return !isSameData(draft.form, draft.savedForm) || draft.submittedForm !== null || draft.unconfirmedInput !== null;
}

/** The form that is waiting to be sent, or null. A published listing sends only what "Save changes" submitted. */
export function findQueuedForm(draft) {
  if (draft.isRefused || !hasUnsyncedChanges(draft)) return null;
  return draft.isPublished ? draft.submittedForm : draft.form;
}

/** Each write resolves once it is on the device. */
export async function openListingDraftsStore(userId) {
  const store = await openPersistedStore(
    buildAccountKey(userId, 'drafts'),
    () => ({
      /** @type {Record<string, Draft>} */
      drafts: {},
      /** The server's id of each uploaded photo, by file name. */
      uploadedIds: {},
      /** The draft that opened the photo picker, since Android can end the app while the picker is in front. */
      pickerDraftId: null,
    }),
    { failureMessage: "Couldn't save your draft on this phone" },
  );
  let isClosed = false;

  async function write(changes) {
    // A late response must not overwrite the next session's drafts, or restore a deleted account's.
    if (!isClosed) await store.setState(changes);
  }

  const getDraft = (id) => (isClosed ? undefined : store.getState().drafts[id]);
  const putDraft = (draft) => write(({ drafts }) => ({ drafts: { ...drafts, [draft.id]: draft } }));

  return {
    store,
    write,
    getDraft,
    putDraft,
    listDrafts: () => (isClosed ? [] : Object.values(store.getState().drafts)),
    updateDraft: async (id, changes) => getDraft(id) && putDraft({ ...getDraft(id), ...changes }),
    removeDraft: (id) => write(({ drafts: { [id]: removedDraft, ...drafts } }) => ({ drafts })),
    close() {
      isClosed = true;
    },
  };
}
