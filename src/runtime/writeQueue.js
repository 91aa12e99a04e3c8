import { randomUUID } from 'expo-crypto';

import ApiError from '../services/ApiError';
import { buildAccountKey, openPersistedStore } from '../stores/persistence';
import { showErrorToast } from '../utils/feedback';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30000;
// A write that keeps meeting a defect, in the server or in its `send`, must not hold up the queue for ever.
const MAX_INTERNAL_ERROR_COUNT = 8;

const isInternalError = (error) => !(error instanceof ApiError) || error.status === 500;

/**
 * @typedef {object} WriteType
 * @property {(account, payload) => Promise<unknown>} send Makes the idempotent call, and updates the cache.
 * @property {string} [failureMessage] Tells the user of a refusal. Without it, the refusal is silent.
 * @property {number} [maxAttempts] With it, a write that fails stays in the queue with its `failure`, for `retry`.
 * @property {(account, payload) => void} [onRefusal]
 */

/**
 * The account's writes that have not reached the server. They are stored before they are sent, and sent in order.
 * @param {Record<string, WriteType>} writeTypes
 */
export async function openWriteQueue(account, writeTypes) {
  const store = await openPersistedStore(buildAccountKey(account.userId, 'writes'), () => ({ writes: [] }), {
    failureMessage: "Couldn't save your change on this phone",
  });
  let isRunning = false;
  let isSending = false;
  let retryTimer = null;

  const updateWrite = (id, changes) =>
    store.setState(({ writes }) => ({
      writes: writes.map((write) => (write.id === id ? { ...write, ...changes } : write)),
    }));
  const removeWrite = (id) => store.setState(({ writes }) => ({ writes: writes.filter((write) => write.id !== id) }));
  const findNextWrite = () =>
    isRunning && account.network.isOnline() && store.getState().writes.find((write) => !write.failure);

  async function abandonWrite(write, error) {
    const { maxAttempts, failureMessage, onRefusal } = writeTypes[write.type];
    await (maxAttempts ? updateWrite(write.id, { failure: error.message }) : removeWrite(write.id));
    if (failureMessage) showErrorToast(`${failureMessage}. ${error.message}`);
    onRefusal?.(account, write.payload);
  }

  /** Makes one attempt, and resolves to whether the queue can move on to the next write. */
  async function attemptWrite(write) {
    const { send, maxAttempts } = writeTypes[write.type];
    try {
      await send(account, write.payload);
      await removeWrite(write.id);
      return true;
    } catch (error) {
      // After a 401 the write waits for the account's next sign-in.
      if (!isRunning || error.status === 401) return false;

      const attemptCount = write.attemptCount + 1;
      const internalErrorCount = write.internalErrorCount + (isInternalError(error) ? 1 : 0);
      const isExhausted = maxAttempts ? attemptCount >= maxAttempts : internalErrorCount >= MAX_INTERNAL_ERROR_COUNT;
      if (error.isRefusal || isExhausted) {
        await abandonWrite(write, error);
        return true;
      }
      await updateWrite(write.id, { attemptCount, internalErrorCount });
      retryTimer = setTimeout(sendWrites, Math.min(FIRST_RETRY_DELAY_MS * 2 ** write.attemptCount, MAX_RETRY_DELAY_MS));
      return false;
    }
  }

  async function sendWrites() {
    if (isSending) return;
    isSending = true;
    clearTimeout(retryTimer);
    retryTimer = null;
    try {
      let write = findNextWrite();
      while (write && (await attemptWrite(write))) write = findNextWrite();
    } finally {
      isSending = false;
    }
  }

  return {
    store,
    /** Resolves once the write is stored on the device. */
    async enqueue(type, payload) {
      const write = {
        id: randomUUID(),
        type,
        payload,
        createdAt: new Date().toISOString(),
        attemptCount: 0,
        internalErrorCount: 0,
      };
      await store.setState(({ writes }) => ({ writes: [...writes, write] }));
      // Cutting a retry delay short would use up the attempts of the write in front.
      if (retryTimer === null) sendWrites();
    },
    async retry(id) {
      await updateWrite(id, { failure: undefined, attemptCount: 0 });
      sendWrites();
    },
    discard: removeWrite,
    /** Starts sending, and returns the function that stops it. */
    start() {
      isRunning = true;
      const unsubscribe = account.network.onReconnect(sendWrites);
      sendWrites();
      return () => {
        isRunning = false;
        // A late response must not overwrite the next session's queue, or restore a deleted account's.
        store.close();
        clearTimeout(retryTimer);
        unsubscribe();
      };
    },
  };
}
