/** The notifications adapter. `tray` holds what is shown, and the permission prompt is answered with `answer`. */
export function createFakeNotifications({ permission = 'undetermined', answer = 'granted', launchData } = {}) {
  let tapListener;
  const fake = {
    tray: new Map(),
    permission,
    getPermission: async () => fake.permission,
    requestPermission: jest.fn(async () => (fake.permission = answer)),
    show: jest.fn(async (notification) => fake.tray.set(notification.tag, notification)),
    dismiss: async (tag) => fake.tray.delete(tag),
    dismissAll: async () => fake.tray.clear(),
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchData) listener(launchData);
      return () => (tapListener = undefined);
    },
    tap: (data) => tapListener(data),
  };
  return fake;
}
