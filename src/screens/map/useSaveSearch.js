import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import useNotificationPermission from '../../hooks/useNotificationPermission';
import { useAccount } from '../../hooks/useRuntime';
import { getCenter } from '../../utils/bbox';
import { showSuccessToast } from '../../utils/feedback';
import { suggestSearchName } from '../../utils/filterText';

// Further out than this, an area is named after its city.
const MIN_LOCALITY_ZOOM = 12.5;

function useAreaName({ bbox, zoom, place }) {
  const { services } = useAccount();
  const center = getCenter(bbox);
  const { data } = useQuery({
    queryKey: ['localities', center],
    queryFn: ({ signal }) => services.places.findLocalities(center, signal),
    enabled: !place,
  });
  const area = place ?? data?.places[0];
  if (!area) return 'this area';
  return zoom < MIN_LOCALITY_ZOOM ? area.city : area.name;
}

/** The form that saves `search`, which is `{ bbox, zoom, filters, place }`. */
export default function useSaveSearch(search, onSaved) {
  const account = useAccount();
  const { isDenied, requestPermission } = useNotificationPermission();
  // One id for every attempt, so that a retry after a lost response saves the search once.
  const [searchId] = useState(randomUUID);
  const [typedName, setName] = useState(null);
  const [alertsOn, setAlertsOn] = useState(true);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const areaName = useAreaName(search);
  const name = typedName ?? suggestSearchName(search.filters, areaName);
  const isNameBlank = name.trim() === '';

  const mutation = useMutation({
    async mutationFn() {
      const { bbox, filters } = search;
      await account.services.savedSearches.saveSearch(searchId, { name: name.trim(), bbox, filters, alertsOn });
      account.refreshQueries('savedSearches');
      return { areAlertsBlocked: alertsOn && !(await requestPermission()) };
    },
    onSuccess({ areAlertsBlocked }) {
      showSuccessToast(areAlertsBlocked ? 'Search saved. Notifications off in settings' : 'Search saved');
      onSaved();
    },
  });

  const save = () => {
    setIsSubmitted(true);
    if (!isNameBlank && !mutation.isPending) mutation.mutate();
  };

  return {
    name,
    setName,
    nameError: isSubmitted && isNameBlank ? 'Give this search a name' : null,
    alertsOn,
    setAlertsOn,
    areAlertsBlocked: alertsOn && isDenied,
    save,
    isSaving: mutation.isPending,
    error: mutation.error,
  };
}
