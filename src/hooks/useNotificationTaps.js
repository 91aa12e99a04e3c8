export default function useNotificationTaps() {}
