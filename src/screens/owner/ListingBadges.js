import { StyleSheet, View } from 'react-native';
import Badge from '../../components/common/Badge';
import WaitingBadge from '../../components/common/WaitingBadge';
import { findQueuedForm } from '../../stores/listingDraftsStore';
import { spacing } from '../../theme';
import { describeStatus } from './listingStatus';

const WAITING_TITLES = {
  pauseListing: 'Will be paused',
  resumeListing: 'Will be resumed',
  renewListing: 'Will be renewed',
  deleteListing: 'Will be deleted',
};

function describeListing(listing, waitingType) {
  if (waitingType) return { title: WAITING_TITLES[waitingType] };
  return listing ? describeStatus(listing) : { title: 'On this phone', icon: 'phone-portrait-outline' };
}

const ListingBadges = ({ listing, draft, waitingType }) => (
  <View style={styles.badges}>
    <Badge {...describeListing(listing, waitingType)} />
    {(waitingType || (draft && findQueuedForm(draft))) && <WaitingBadge />}
  </View>
);

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});

export default ListingBadges;
