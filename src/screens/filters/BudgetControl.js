import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import AmountInput from '../../components/common/AmountInput';
import Notice from '../../components/common/Notice';
import Text from '../../components/common/Text';
import { useAccount } from '../../hooks/useRuntime';
import { colors, radius, sizes, spacing } from '../../theme';
import { mapSizes } from '../../theme/map';
import { formatRupees } from '../../utils/money';
import { formatBudgetField } from './budget';
import BudgetSlider from './BudgetSlider';

const FIELDS = [
  { field: 'minRent', label: 'Minimum', placeholder: '0' },
  { field: 'maxRent', label: 'Maximum', placeholder: 'No limit' },
];

/** The rent histogram with its slider, and the typed limits. `draft` is from useFilterDraft. */
const BudgetControl = ({ title, draft, onDragChange }) => {
  const { services } = useAccount();
  const { minRent, maxRent, ...otherFilters } = draft.filters;
  const query = useQuery({
    queryKey: ['search', 'histogram', draft.bbox, otherFilters],
    queryFn: ({ signal }) => services.search.getRentHistogram({ bbox: draft.bbox, filters: otherFilters }, signal),
    placeholderData: keepPreviousData,
  });
  const medianRent = query.data?.medianRent;

  const renderSlider = () => {
    if (query.data) {
      return (
        <BudgetSlider
          buckets={query.data.buckets}
          minRent={minRent}
          maxRent={maxRent}
          onChange={(field, amount) => draft.changeBudget(field, formatBudgetField(amount))}
          onDragChange={onDragChange}
        />
      );
    }
    if (query.isPaused)
      return <Notice tone="neutral" icon="cloud-offline-outline" message="The rent chart needs a connection" />;
    if (query.isError && !query.isFetching) {
      return (
        <Notice
          tone="neutral"
          message="Couldn't load the rent chart"
          actionTitle="Retry"
          onAction={() => query.refetch()}
        />
      );
    }
    return <View role="progressbar" aria-label="Loading the rent chart" accessible style={styles.placeholder} />;
  };

  return (
    <View style={styles.control}>
      <View style={styles.heading}>
        {title ? <Text variant="strong">{title}</Text> : null}
        <Text variant="caption">
          {medianRent
            ? `Half the homes here ask ${formatRupees(medianRent)} or less`
            : 'Rent alone, without maintenance'}
        </Text>
      </View>
      {renderSlider()}
      <View style={styles.fields}>
        {FIELDS.map(({ field, label, placeholder }) => (
          <AmountInput
            key={field}
            label={label}
            placeholder={placeholder}
            // The parsed amount takes the hint's line, so the controls below stay still.
            hint="Per month"
            value={draft.budgetTexts[field]}
            error={draft.budgetErrors[field]}
            onChangeText={(text) => draft.changeBudget(field, text)}
            style={styles.field}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  control: { gap: spacing.sm },
  heading: { gap: spacing.xxs },
  placeholder: {
    backgroundColor: colors.skeleton,
    borderRadius: radius.control,
    height: mapSizes.histogramHeight + sizes.touchTarget / 2 + spacing.xxs,
  },
  fields: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
});

export default BudgetControl;
