/** The wording of the block action that `conversation` offers: Unblock once the user has blocked, or else Block. */
export function getBlockText({ state }) {
  const isBlocking = state !== 'blocked_by_me';
  const action = isBlocking ? 'Block' : 'Unblock';
  return {
    isBlocking,
    action,
    question: `${action} this person?`,
    explanation: isBlocking
      ? 'Neither of you will be able to message the other, about any home. You can unblock them later.'
      : 'You will be able to message each other again.',
  };
}
