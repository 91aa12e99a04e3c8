import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { useDeviceStore } from '../../hooks/useRuntime';
import sortListings from './sortListings';

/** `listings` in the chosen order. Choosing distance with no workplace asks for one first. */
export default function useListOrder(listings) {
  const navigation = useNavigation();
  const workplace = useDeviceStore('history', (state) => state.workplace);
  const [chosenOrder, setChosenOrder] = useState('newest');
  const order = chosenOrder === 'distance' && !workplace ? 'newest' : chosenOrder;
  const sortedListings = useMemo(() => sortListings(listings, order, workplace), [listings, order, workplace]);

  const changeOrder = (newOrder) => {
    setChosenOrder(newOrder);
    if (newOrder === 'distance' && !workplace) navigation.navigate('PlaceSearch', { isForWorkplace: true });
  };

  return { order, changeOrder, sortedListings };
}
