import { useRuntime } from '../../hooks/useRuntime';
import { buildZoomTarget } from './camera';

const ZOOM_OUT_STEP_COUNT = 2;

/** EmptyState props that explain a search with nothing current to show, or null. `search` is from useListingSearch. */
export default function useSearchNotice({ status, result, refetch }, viewport, isCountryView) {
  const { applyFilters, moveCamera, setListOpen } = useRuntime().stores.map.getState();

  const zoomOut = () => {
    setListOpen(false);
    moveCamera(buildZoomTarget(viewport, -ZOOM_OUT_STEP_COUNT));
  };

  switch (status) {
    case 'empty':
      return {
        icon: 'home-outline',
        title: 'No rentals in this area yet',
        ...(isCountryView
          ? { message: 'Pick a city and save a search, to hear of the first one.' }
          : { message: 'Look further out, or save this search.', actionTitle: 'Zoom out', onAction: zoomOut }),
      };
    case 'filteredOut':
      return {
        icon: 'options-outline',
        title: 'No homes match your filters',
        message: 'This area has other homes.',
        actionTitle: 'Clear filters',
        onAction: () => applyFilters({}),
      };
    case 'failed':
      return {
        icon: 'alert-circle-outline',
        title: "Couldn't load homes",
        message: result.listings.length > 0 ? 'These are your last results.' : 'Please try again in a moment.',
        actionTitle: 'Retry',
        onAction: () => refetch(),
      };
    case 'offline':
      return {
        icon: 'cloud-offline-outline',
        ...(result.listings.length > 0
          ? { title: 'Showing your last results', message: 'They update once you reconnect.' }
          : { title: 'No connection', message: 'Homes load as soon as you are back online.' }),
      };
    default:
      return null;
  }
}
