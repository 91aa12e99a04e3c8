export function startLiveUpdates() {
  return () => {};
}
