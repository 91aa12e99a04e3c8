import { keepPreviousData, useQuery } from '@tanstack/react-query';

import useDebouncedValue from '../../hooks/useDebouncedValue';
import { useAccount } from '../../hooks/useRuntime';

const TYPING_DELAY_MS = 150;

/** The places that match `text`, preferring those near `center`. `isCurrent` is false while they answer older text. */
export default function usePlaceSearch(text, center) {
  const { services } = useAccount();
  const debouncedText = useDebouncedValue(text, TYPING_DELAY_MS);
  const query = useQuery({
    queryKey: ['places', debouncedText, center?.lat, center?.lng],
    queryFn: ({ signal }) => services.places.searchPlaces(debouncedText, center, signal),
    enabled: debouncedText !== '',
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  const isCurrent = debouncedText === text && query.isSuccess && !query.isPlaceholderData;
  return { query, places: debouncedText ? (query.data?.places ?? []) : [], isCurrent };
}
