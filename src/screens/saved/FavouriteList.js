import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import EmptyState from '../../components/common/EmptyState';
import QueryList from '../../components/common/QueryList';
import ListingCard from '../../components/listings/ListingCard';
import { useFavouritePages } from '../../hooks/useFavourites';
import useRefreshOnFocus from '../../hooks/useRefreshOnFocus';

const FavouriteList = () => {
  const navigation = useNavigation();
  const { query, items } = useFavouritePages();
  useRefreshOnFocus('favourites');

  const handlePress = useCallback(({ id }) => navigation.navigate('ListingDetail', { listingId: id }), [navigation]);

  return (
    <QueryList
      query={query}
      items={items}
      subject="your favourites"
      skeletonLayout="photo"
      keyExtractor={({ listing }) => listing.id}
      renderItem={({ item }) => (
        <ListingCard listing={item.listing} isAvailable={item.isAvailable} onPress={handlePress} />
      )}
      emptyState={
        <EmptyState
          icon="heart-outline"
          title="No favourites yet"
          message="Tap the heart on any home to keep it here, even offline."
          actionTitle="Explore the map"
          onAction={() => navigation.navigate('Map')}
        />
      }
    />
  );
};

export default FavouriteList;
