export async function openDrafts() {
  return { start: () => () => {}, deleteFiles: async () => {} };
}
