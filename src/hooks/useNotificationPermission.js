export default function useNotificationPermission() {
  return { isDenied: false, requestPermission: async () => true };
}
