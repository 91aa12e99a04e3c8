/**
 * A history is `{ messages, hasOlder }`, with `messages` in ascending sequence. The recent history is the part of a
 * thread that is stored on the device.
 */

const MAX_RECENT_CHARACTERS = 14000;

/** Keeps the newest messages whose JSON fits MAX_RECENT_CHARACTERS: about 50 short ones, or 11 of the longest. */
function trimHistory({ messages, hasOlder }) {
  let characterCount = 0;
  const overflowIndex = messages.findLastIndex((message) => {
    characterCount += JSON.stringify(message).length;
    return characterCount > MAX_RECENT_CHARACTERS;
  });
  return { messages: messages.slice(overflowIndex + 1), hasOlder: hasOlder || overflowIndex >= 0 };
}

export function getLastSequence(history) {
  return history?.messages.at(-1)?.sequence ?? 0;
}

/** True when sequences are missing between the history's first and last messages. */
export function hasGap({ messages }) {
  return messages.some(({ sequence }, index) => sequence !== messages[0].sequence + index);
}

/** The recent history after a fetch of the latest `page`. It keeps messages that arrived during the request. */
export function mergeLatestPage(history, page) {
  const newerMessages = history?.messages.filter(({ sequence }) => sequence > getLastSequence(page)) ?? [];
  return trimHistory({ messages: [...page.messages, ...newerMessages], hasOlder: page.hasMore });
}

/** The recent history with `message`, which may be a repeat or out of order. `history` may be undefined. */
export function insertMessage(history, message) {
  const otherMessages = history?.messages.filter(({ id }) => id !== message.id) ?? [];
  return trimHistory({
    messages: [...otherMessages, message].sort((a, b) => a.sequence - b.sequence),
    hasOlder: history?.hasOlder ?? message.sequence > 1,
  });
}

/** Extends `recentHistory` backwards with `olderHistory`, unless they do not overlap and messages may lie between. */
export function joinHistories(olderHistory, recentHistory) {
  const overlapIndex = olderHistory?.messages.findIndex(({ id }) => id === recentHistory?.messages[0]?.id) ?? -1;
  if (overlapIndex < 0) return recentHistory;
  return {
    messages: [...olderHistory.messages.slice(0, overlapIndex), ...recentHistory.messages],
    hasOlder: olderHistory.hasOlder,
  };
}
