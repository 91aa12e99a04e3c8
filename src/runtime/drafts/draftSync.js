import { findQueuedForm, hasUnsyncedChanges } from '../../stores/listingDraftsStore';
import { showErrorToast } from '../../utils/feedback';
import { listFileNames } from '../../utils/listingForm';
import { createDraftRequests, isConflict, isFinalRefusal } from './draftRequests';

const RETRY_DELAY_MS = 15000;

/**
 * Decides when each draft is sent, and drops it from the device once the server has all of it. Drafts do not use the
 * write queue, where a slow photo would hold up messages.
 */
export function createDraftSync(account, storage, uploads) {
  const requests = createDraftRequests(account, storage, uploads);
  const lastTasks = new Map();
  const openDraftIds = new Set();
  let retryTimer;

  /** Runs `task` after the draft's earlier tasks, so that two saves never carry the same version. */
  function runExclusively(id, task) {
    lastTasks.set(id, Promise.allSettled([lastTasks.get(id)]).then(task));
    return lastTasks.get(id);
  }

  async function sendQueuedForm(id) {
    const findForm = () => storage.getDraft(id) && findQueuedForm(storage.getDraft(id));
    if (!findForm()) return;
    await requests.confirmPublish(id);
    if (findForm()) await requests.saveForm(id, findForm());
  }

  function handleSyncError(id, error) {
    const draft = storage.getDraft(id);
    if (!draft) return;
    if (isConflict(error)) {
      syncDrafts();
    } else if (isFinalRefusal(error)) {
      const summary = draft.isPublished ? "Couldn't save your changes" : 'Your draft is only on this phone';
      showErrorToast(`${summary}. ${error.message}`);
    } else {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(syncDrafts, RETRY_DELAY_MS);
    }
  }

  async function syncDraft(id) {
    // The open editor keeps its draft to itself, so that a conflict cannot move the text while it is being typed.
    const isLockedByEditor = openDraftIds.has(id) && !storage.getDraft(id)?.submittedForm;
    try {
      if (account.network.isOnline() && !isLockedByEditor) await sendQueuedForm(id);
    } catch (error) {
      handleSyncError(id, error);
    }

    const draft = storage.getDraft(id);
    const isInUse = openDraftIds.has(id) || storage.store.getState().pickerDraftId === id;
    if (draft && !isInUse && !hasUnsyncedChanges(draft)) await storage.removeDraft(id);
  }

  function syncDrafts() {
    for (const { id, form, isPublished } of storage.listDrafts()) {
      // A new listing's photos upload while the owner fills in the other steps.
      if (openDraftIds.has(id) && !isPublished && account.network.isOnline()) {
        listFileNames(form).forEach(uploads.uploadFile);
      }
      runExclusively(id, () => syncDraft(id));
    }
  }

  return {
    syncDrafts,

    /** Resolves once the draft's waiting changes have had an attempt, and it has no request in flight. */
    flushDraft: (id) => runExclusively(id, () => syncDraft(id)),

    /** Marks the draft as open in the editor, and returns the function that closes it and syncs it. */
    acquireDraft(id) {
      openDraftIds.add(id);
      syncDrafts();
      return () => {
        openDraftIds.delete(id);
        syncDrafts();
      };
    },

    /** Resolves to the active listing. */
    publishDraft: (id) => runExclusively(id, () => requests.publishDraft(id)),

    /** Sends a published listing's edit. Resolves to `{ isQueued }`, and rejects only with a refusal. */
    async submitChanges(id) {
      const { form } = storage.getDraft(id);
      await storage.updateDraft(id, { submittedForm: form, isRefused: false, fieldErrors: {} });
      if (!account.network.isOnline()) return { isQueued: true };
      try {
        await runExclusively(id, () => requests.saveForm(id, form));
        return { isQueued: false };
      } catch (error) {
        if (isFinalRefusal(error)) throw error;
        return { isQueued: true };
      }
    },

    /** Syncs at each reconnect, and returns the function that stops it. */
    start() {
      const unsubscribe = account.network.onReconnect(syncDrafts);
      return () => {
        unsubscribe();
        clearTimeout(retryTimer);
      };
    },
  };
}
