import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import useDebouncedValue from '../../hooks/useDebouncedValue';
import { useAccount, useRuntime } from '../../hooks/useRuntime';
import { normalizeFilters } from '../../utils/filterGroups';
import { formatBudgetField, parseBudget } from './budget';

const COUNT_DELAY_MS = 200;

function buildDraft({ minRent, maxRent, ...choices }) {
  return { choices, budgetTexts: { minRent: formatBudgetField(minRent), maxRent: formatBudgetField(maxRent) } };
}

/** Edits to the map's filters, which stay local until `apply`, with the live count of their matches. */
export default function useFilterDraft() {
  const mapStore = useRuntime().stores.map;
  const { services } = useAccount();
  // The keyboard resizes the map, so the area is the one at the time of opening.
  const [bbox] = useState(mapStore.getState().bbox);
  const [{ choices, budgetTexts }, setDraft] = useState(() => buildDraft(mapStore.getState().filters));
  const budget = useMemo(() => parseBudget(budgetTexts), [budgetTexts]);
  const filters = useMemo(() => normalizeFilters({ ...choices, ...budget.limits }), [choices, budget]);

  const countedFilters = useDebouncedValue(filters, COUNT_DELAY_MS);
  const countQuery = useQuery({
    queryKey: ['search', 'count', bbox, countedFilters],
    queryFn: ({ signal }) => services.search.countListings({ bbox, filters: countedFilters }, signal),
    placeholderData: keepPreviousData,
  });

  return {
    bbox,
    filters,
    budgetTexts,
    budgetErrors: budget.errors,
    isValid: !budget.errors.minRent && !budget.errors.maxRent,
    matchCount: countQuery.isPaused ? undefined : countQuery.data,
    changeChoices: (changes) =>
      setDraft((draft) => ({ ...draft, choices: normalizeFilters({ ...draft.choices, ...changes }) })),
    changeBudget: (field, text) =>
      setDraft((draft) => ({ ...draft, budgetTexts: { ...draft.budgetTexts, [field]: text } })),
    /** Clears `fields`, or every field. */
    reset(fields = Object.keys(filters)) {
      const keptEntries = Object.entries(filters).filter(([field]) => !fields.includes(field));
      setDraft(buildDraft(normalizeFilters(Object.fromEntries(keptEntries))));
    },
    apply: () => mapStore.getState().applyFilters(filters),
  };
}
