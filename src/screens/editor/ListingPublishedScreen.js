import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Divider from '../../components/common/Divider';
import Footer from '../../components/common/Footer';
import Icon from '../../components/common/Icon';
import ListRow from '../../components/common/ListRow';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import Text from '../../components/common/Text';
import ListingOverview from '../../components/listings/ListingOverview';
import useDuplicateListing from '../../hooks/useDuplicateListing';
import useOpenTab from '../../hooks/useOpenTab';
import { colors, radius, sizes, spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import { buildForm } from '../../utils/listingForm';

const ListingPublishedScreen = ({ navigation, route }) => {
  const { listing } = route.params;
  const insets = useSafeAreaInsets();
  const openTab = useOpenTab();
  const duplicateListing = useDuplicateListing();
  const openMyListings = () => openTab('MyListings', { status: 'active' });

  const handleView = () => {
    openMyListings();
    navigation.navigate('ListingDetail', { listingId: listing.id });
  };

  const handlePostSimilar = () => {
    openMyListings();
    duplicateListing(buildForm(listing));
  };

  return (
    <Screen hasDarkTop backgroundColor={colors.panel}>
      <ScrollContent style={{ marginTop: insets.top }} contentContainerStyle={styles.content}>
        <View style={styles.emblem}>
          <Icon name="checkmark" size="hero" color={colors.panel} />
        </View>
        <View style={styles.texts}>
          <Text role="heading" variant="title" color={colors.onDark} align="center">
            Your listing is live
          </Text>
          <Text color={colors.onDarkSecondary} align="center">
            {`It is on the map until ${formatDate(listing.expiresAt)}.\nEnquiries will appear in Leads.`}
          </Text>
        </View>
        <Card isFlush>
          <ListingOverview listing={listing} />
          <Divider />
          <ListRow icon="copy-outline" title="Post a similar home" onPress={handlePostSimilar} />
        </Card>
      </ScrollContent>
      <Footer style={styles.footer}>
        <Button title="View listing" variant="accent" onPress={handleView} />
        <Button title="Go to My Listings" variant="dark" onPress={openMyListings} />
      </Footer>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  emblem: {
    alignItems: 'center',
    alignSelf: 'center',
    backgroundColor: colors.accent,
    borderRadius: radius.pill,
    height: sizes.emblem,
    justifyContent: 'center',
    width: sizes.emblem,
  },
  texts: { alignSelf: 'center', gap: spacing.sm, maxWidth: sizes.textColumn },
  footer: { backgroundColor: colors.panel, borderTopWidth: 0, flexDirection: 'column' },
});

export default ListingPublishedScreen;
