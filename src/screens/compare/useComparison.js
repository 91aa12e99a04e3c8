import { useQuery } from '@tanstack/react-query';

import { useAccount } from '../../hooks/useRuntime';
import { buildCompareParams } from './comparison';

/** Compares the locality `localityId`, or else the one at `lat` and `lng`. With none there, the list is empty. */
export default function useComparison({ localityId, lat, lng }, homeGroup) {
  const { services } = useAccount();
  const params = buildCompareParams(homeGroup);

  return useQuery({
    queryKey: ['search', 'compare', localityId ?? { lat, lng }, params],
    async queryFn({ signal }) {
      const locality = localityId ?? (await services.places.findLocalities({ lat, lng }, signal)).places[0]?.id;
      return locality ? services.search.compareLocalities({ locality, ...params }, signal) : { localities: [] };
    },
  });
}
