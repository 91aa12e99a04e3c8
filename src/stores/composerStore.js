import { buildAccountKey, openPersistedStore } from './persistence';

/** The text that the user has typed and not sent, by thread. */
export function openComposerStore(userId) {
  return openPersistedStore(buildAccountKey(userId, 'composer'), (set) => ({
    textByThread: {},
    setText: (threadKey, text) =>
      set(({ textByThread }) => {
        const { [threadKey]: previousText, ...otherTexts } = textByThread;
        return { textByThread: text ? { ...otherTexts, [threadKey]: text } : otherTexts };
      }),
  }));
}
