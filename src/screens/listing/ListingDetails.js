import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from '../../components/common/IconButton';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';
import FavouriteButton from '../../components/listings/FavouriteButton';
import ListingPhoto from '../../components/listings/ListingPhoto';
import { useUser } from '../../hooks/useRuntime';
import { borders, colors, sizes, spacing } from '../../theme';
import { PAYMENT_CAUTIONS } from '../../utils/cautions';
import { formatListingName } from '../../utils/listingText';
import AboutHome from './AboutHome';
import ContactBar from './ContactBar';
import KeyFacts from './KeyFacts';
import ListingHeading from './ListingHeading';
import LocationSection from './LocationSection';
import MoveInCost from './MoveInCost';
import OwnerBar from './OwnerBar';
import PhotoPager from './PhotoPager';
import ReportLink from './ReportLink';

const SCROLL_EVENT_INTERVAL_MS = 32;

const ListingDetails = ({ listing }) => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isOwn = useUser()?.id === listing.ownerId;
  const [isPastPhotos, setIsPastPhotos] = useState(false);
  const buttonVariant = isPastPhotos ? 'outlined' : 'floating';

  const handleScroll = ({ nativeEvent }) =>
    setIsPastPhotos(nativeEvent.contentOffset.y > sizes.heroPhoto - sizes.header - insets.top);

  const renderPhoto = (url, index, size) => (
    <Touchable
      label={`Open photo ${index + 1} of ${listing.photos.length}`}
      onPress={() => navigation.navigate('PhotoViewer', { urls: listing.photos, initialIndex: index })}
    >
      <ListingPhoto url={url} placeholderUrl={index === 0 ? listing.coverPhotoUrl : undefined} style={size} />
    </Touchable>
  );

  return (
    <Screen>
      <View style={[styles.topBar, isPastPhotos && styles.solidTopBar, { paddingTop: insets.top + spacing.sm }]}>
        <IconButton label="Back" icon="chevron-back" variant={buttonVariant} onPress={navigation.goBack} />
        {isPastPhotos && (
          <Text variant="strong" numberOfLines={1} style={styles.topBarTitle}>
            {formatListingName(listing)}
          </Text>
        )}
        {!isOwn && <FavouriteButton listingId={listing.id} variant={buttonVariant} />}
      </View>
      <ScrollView onScroll={handleScroll} scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}>
        <PhotoPager urls={listing.photos} renderPhoto={renderPhoto} style={styles.photos} />
        <View style={styles.sections}>
          <ListingHeading listing={listing} />
          <KeyFacts listing={listing} />
          <MoveInCost listing={listing} />
          <Notice
            tone="warning"
            icon="shield-checkmark-outline"
            message={isOwn ? PAYMENT_CAUTIONS.owner : PAYMENT_CAUTIONS.renter}
          />
          <AboutHome listing={listing} />
          <LocationSection listing={listing} />
          {!isOwn && <ReportLink listingId={listing.id} />}
        </View>
      </ScrollView>
      {isOwn ? <OwnerBar listingId={listing.id} /> : <ContactBar listing={listing} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  topBar: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    justifyContent: 'space-between',
    left: 0,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: 0,
    zIndex: 1,
  },
  solidTopBar: {
    backgroundColor: colors.card,
    borderBottomColor: colors.border,
    borderBottomWidth: borders.thin,
    pointerEvents: 'auto',
  },
  topBarTitle: { flex: 1 },
  photos: { backgroundColor: colors.skeleton, height: sizes.heroPhoto },
  sections: { gap: spacing.gutter, padding: spacing.gutter },
});

export default ListingDetails;
