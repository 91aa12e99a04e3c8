import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import useNotificationPermission from '../../hooks/useNotificationPermission';
import { useAccount } from '../../hooks/useRuntime';
import { getCenter } from '../../utils/bbox';
import { showSuccessToast } from '../../utils/feedback';
import { MAX_SEARCH_NAME_LENGTH, suggestSearchName } from '../../utils/filterText';
import { countCharacters } from '../../utils/text';

// Further out than this, an area is named after its city.
const MIN_LOCALITY_ZOOM = 12.5;

function useSuggestedName({ bbox, zoom, filters, place }) {
  const { services } = useAccount();
  const center = getCenter(bbox);
  const { data } = useQuery({
    queryKey: ['localities', center],
    queryFn: ({ signal }) => services.places.findLocalities(center, signal),
    enabled: !place,
  });
  const area = place ?? data?.places[0];
  if (!area) return suggestSearchName(filters, 'this area');
  if (zoom < MIN_LOCALITY_ZOOM) return suggestSearchName(filters, area.city);
  return suggestSearchName(filters, area.name, area.kind === 'landmark' ? 'near' : 'in');
}

function validateName(name) {
  if (name === '') return 'Give this search a name';
  return countCharacters(name) > MAX_SEARCH_NAME_LENGTH ? `Use at most ${MAX_SEARCH_NAME_LENGTH} characters` : null;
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
  const suggestedName = useSuggestedName(search);
  const name = typedName ?? suggestedName;
  const nameError = validateName(name.trim());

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
    if (!nameError && !mutation.isPending) mutation.mutate();
  };

  return {
    name,
    setName,
    nameError: isSubmitted ? nameError : null,
    alertsOn,
    setAlertsOn,
    areAlertsBlocked: alertsOn && isDenied,
    save,
    isSaving: mutation.isPending,
    error: mutation.error,
  };
}
