import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../theme';
import EmptyState from '../common/EmptyState';
import PlaceRow from './PlaceRow';

const MISS_TITLE = "Couldn't find that place";

/** `search` is the result of usePlaceSearch. */
const PlaceResults = ({ search: { query, places, isCurrent }, onSelect }) => {
  const paddingBottom = useSafeAreaInsets().bottom;

  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="No connection"
        message="We'll look for this place as soon as you are back online."
      />
    );
  }
  if (query.isError && !query.isFetching) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={MISS_TITLE}
        message={query.error.message}
        actionTitle="Retry"
        onAction={() => query.refetch()}
      />
    );
  }
  if (places.length === 0 && isCurrent) {
    return (
      <EmptyState
        icon="search-outline"
        title={MISS_TITLE}
        message="Check the spelling, or try a nearby landmark or the PIN code."
      />
    );
  }
  if (places.length === 0)
    return <ActivityIndicator aria-label="Searching" color={colors.action} style={styles.spinner} />;

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ paddingBottom }}>
      {places.map((place) => (
        <PlaceRow key={place.id} place={place} onSelect={onSelect} />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  spinner: { marginTop: spacing.xxl },
});

export default PlaceResults;
