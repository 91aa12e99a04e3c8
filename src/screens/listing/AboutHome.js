import { StyleSheet, View } from 'react-native';

import Avatar from '../../components/common/Avatar';
import Card from '../../components/common/Card';
import Divider from '../../components/common/Divider';
import Text from '../../components/common/Text';
import { spacing } from '../../theme';
import { getOptionLabel, OCCUPANT_GENDER_OPTIONS } from '../../utils/listingOptions';
import { formatRupees, groupDigits } from '../../utils/money';
import DetailRow from './DetailRow';
import Section from './Section';

/** A null answer means that the owner did not say, so it has no row. */
function formatAnswer(answer, yesText, noText) {
  if (answer === null) return null;
  return answer ? yesText : noText;
}

function listDetails(listing) {
  return [
    { name: 'Area', value: listing.areaSquareFeet && `${groupDigits(listing.areaSquareFeet)} sq ft` },
    { name: 'Bathrooms', value: listing.bathroomCount?.toString() },
    { name: 'For', value: getOptionLabel(OCCUPANT_GENDER_OPTIONS, listing.occupantGender) },
    { name: 'Meals', value: formatAnswer(listing.mealsIncluded, 'Included', 'Not included') },
    { name: 'Bachelors', value: formatAnswer(listing.bachelorsAllowed, 'Allowed', 'Not allowed') },
    { name: 'Pets', value: formatAnswer(listing.petsAllowed, 'Allowed', 'Not allowed') },
    { name: 'Maintenance', value: listing.maintenance > 0 ? `${formatRupees(listing.maintenance)} a month` : 'None' },
    { name: 'Median for similar homes', value: listing.similarMedianRent && formatRupees(listing.similarMedianRent) },
  ].filter((detail) => detail.value);
}

const AboutHome = ({ listing }) => {
  const ownerName = listing.ownerName ?? 'The owner';
  return (
    <Section title="About this home">
      {listing.description ? <Text selectable>{listing.description}</Text> : null}
      <Card style={styles.card}>
        {listDetails(listing).map((detail) => (
          <DetailRow key={detail.name} {...detail} />
        ))}
        <Divider />
        <View style={styles.owner}>
          <Avatar name={ownerName} />
          <View style={styles.ownerTexts}>
            <Text variant="caption">Posted by</Text>
            <Text variant="strong" numberOfLines={2}>
              {ownerName}
            </Text>
          </View>
        </View>
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  card: { marginTop: spacing.xs },
  owner: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, paddingTop: spacing.xs },
  ownerTexts: { flex: 1 },
});

export default AboutHome;
