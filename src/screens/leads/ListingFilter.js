import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { borders, colors, spacing } from '../../theme';
import { messageSizes } from '../../theme/messages';
import { formatListingTitle } from '../../utils/listingText';
import { formatShortRupees } from '../../utils/money';
import { loadNextPage } from '../../utils/paging';
import { formatCount, joinParts } from '../../utils/text';
import ListingFilterOption from './ListingFilterOption';

/** Fixed widths let the row scroll to a listing that it has not drawn yet. */
function getOptionLayout(options, index) {
  const allLength = messageSizes.allListingsOption + spacing.sm;
  const listingLength = messageSizes.listingOption + spacing.sm;
  return index === 0
    ? { index, length: allLength, offset: spacing.gutter }
    : { index, length: listingLength, offset: spacing.gutter + allLength + (index - 1) * listingLength };
}

function buildOption({ listing, leadCount, newLeadCount }) {
  return {
    id: listing.id,
    photoUrl: listing.coverPhotoUrl,
    title: joinParts(formatListingTitle(listing), formatShortRupees(listing.rent)),
    subtitle: joinParts(listing.localityName, formatCount(leadCount, 'lead')),
    newLeadCount,
  };
}

/** A row of the owner's listings that have leads. `listings` is the result of useAccountPages. */
const ListingFilter = ({ listings: { query, items }, listingId, onSelect }) => {
  const listRef = useRef(null);
  const options = [{ title: 'All', subtitle: 'listings' }, ...items.map(buildOption)];
  const selectedIndex = options.findIndex(({ id }) => id === listingId);

  useEffect(() => {
    if (selectedIndex >= 0) listRef.current.scrollToIndex({ index: selectedIndex, viewOffset: spacing.xxl });
  }, [selectedIndex]);

  return (
    <View role="radiogroup" aria-label="Listing" style={styles.bar}>
      <FlatList
        ref={listRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        data={options}
        keyExtractor={({ id }) => id ?? 'all'}
        getItemLayout={getOptionLayout}
        renderItem={({ item }) => (
          <ListingFilterOption option={item} isSelected={item.id === listingId} onPress={() => onSelect(item.id)} />
        )}
        onEndReached={() => loadNextPage(query)}
        contentContainerStyle={styles.options}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderBottomColor: colors.border, borderBottomWidth: borders.thin },
  options: { paddingLeft: spacing.gutter, paddingRight: spacing.sm, paddingVertical: spacing.md },
});

export default ListingFilter;
