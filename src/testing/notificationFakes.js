export function createFakeNotifications() {
  return {};
}
