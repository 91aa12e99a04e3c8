import { showErrorToast } from '../utils/feedback';
import { useRuntime } from './useRuntime';

/** Returns `openSettings()`, which opens the app's page in the phone's settings. */
export default function useOpenSettings() {
  const { linking } = useRuntime().adapters;
  return () => linking.openSettings().catch(() => showErrorToast("Couldn't open settings"));
}
