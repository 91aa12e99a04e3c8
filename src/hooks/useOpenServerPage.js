import { showErrorToast } from '../utils/feedback';
import { useRuntime } from './useRuntime';

/** Returns `openServerPage(path)`, which opens one of the server's web pages in the browser. */
export default function useOpenServerPage() {
  const { apiUrl, adapters } = useRuntime();
  return (path) => adapters.linking.openUrl(apiUrl + path).catch(() => showErrorToast("Couldn't open the browser"));
}
