import { StyleSheet, View } from 'react-native';

import Card from '../../components/common/Card';
import Icon from '../../components/common/Icon';
import Text from '../../components/common/Text';
import useIsNarrowWindow from '../../hooks/useIsNarrowWindow';
import { colors, spacing } from '../../theme';
import { FACING_OPTIONS, FURNISHING_OPTIONS, getOptionLabel, PARKING_OPTIONS } from '../../utils/listingOptions';
import { formatBedrooms, formatSharing } from '../../utils/listingText';

// About this many characters of the columns' longest texts fit in one row of a 390-point window.
const MAX_ROW_CHARACTERS = 38;

function listFacts(listing) {
  return [
    { name: 'Bedrooms', icon: 'bed-outline', value: formatBedrooms(listing) },
    { name: 'Room', icon: 'people-outline', value: formatSharing(listing) },
    { name: 'Furnishing', icon: 'cube-outline', value: getOptionLabel(FURNISHING_OPTIONS, listing.furnishing) },
    { name: 'Facing', icon: 'compass-outline', value: getOptionLabel(FACING_OPTIONS, listing.facing) },
    { name: 'Parking', icon: 'car-outline', value: getOptionLabel(PARKING_OPTIONS, listing.parking) },
  ].filter((fact) => fact.value);
}

/** One row of facts, or a grid of two columns when the row would not fit. */
const KeyFacts = ({ listing }) => {
  const facts = listFacts(listing);
  const rowCharacters = facts.reduce((sum, { name, value }) => sum + Math.max(name.length, value.length), 0);
  const isGrid = useIsNarrowWindow() || rowCharacters > MAX_ROW_CHARACTERS;

  return (
    <Card style={styles.facts}>
      {facts.map(({ name, icon, value }) => (
        <View key={name} accessible aria-label={`${name}: ${value}`} style={isGrid ? styles.gridFact : styles.rowFact}>
          <Icon name={icon} size="large" color={colors.action} />
          <View>
            <Text variant="strong" align={isGrid ? undefined : 'center'}>
              {value}
            </Text>
            <Text variant="caption" align={isGrid ? undefined : 'center'}>
              {name}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  facts: {
    columnGap: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    rowGap: spacing.md,
  },
  rowFact: { alignItems: 'center', flexGrow: 1, gap: spacing.xxs },
  gridFact: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, minWidth: '50%', paddingLeft: spacing.sm },
});

export default KeyFacts;
