import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '../../hooks/useRuntime';

const NO_LOCALITIES = [];

export const buildLocalityFields = ({ id, name, city }) => ({ localityId: id, localityName: name, city });

/** The localities that the form's pin can belong to. After a move, it fills in the one that the server would choose. */
export default function useLocalities({ lat, lng, localityId, localityName }, onChange) {
  const { services } = useAccount();
  const query = useQuery({
    queryKey: ['localities', lat, lng],
    queryFn: ({ signal }) => services.places.findLocalities({ lat, lng }, signal),
    enabled: lat !== null,
    staleTime: Infinity,
  });
  const localities = query.data?.places ?? NO_LOCALITIES;

  useEffect(() => {
    if (localityName !== null || localities.length === 0) return;
    onChange(buildLocalityFields(localities.find(({ id }) => id === localityId) ?? localities[0]));
  }, [localities, localityId, localityName, onChange]);

  return { query, localities };
}
