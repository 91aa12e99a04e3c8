import { Fragment } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import Card from '../../components/common/Card';
import Chip from '../../components/common/Chip';
import Divider from '../../components/common/Divider';
import ListRow from '../../components/common/ListRow';
import useIsNarrowWindow from '../../hooks/useIsNarrowWindow';
import { colors, spacing } from '../../theme';

/** The ways to set the pin: rows at first, and chips once the map needs the room. */
const LocationSources = ({ isCompact, isLocating, onSearch, onLocate, onPaste }) => {
  const isNarrow = useIsNarrowWindow();
  const sources = [
    {
      title: 'Search for the area',
      shortTitle: 'Search',
      subtitle: 'A locality, a landmark or a PIN code',
      icon: 'search',
      onPress: onSearch,
    },
    {
      title: "I'm there now",
      shortTitle: isLocating ? 'Locating…' : "I'm there",
      subtitle: "Use this phone's location",
      icon: 'locate',
      accessory: isLocating ? <ActivityIndicator color={colors.action} /> : undefined,
      onPress: onLocate,
    },
    {
      title: 'Paste coordinates',
      shortTitle: 'Paste',
      subtitle: 'Or a link from your maps app',
      icon: 'clipboard-outline',
      onPress: onPaste,
    },
  ];

  if (isCompact) {
    return (
      <View style={styles.chips}>
        {sources.map(({ title, shortTitle, icon, onPress }) => (
          <Chip key={title} title={shortTitle} label={title} icon={isNarrow ? undefined : icon} onPress={onPress} />
        ))}
      </View>
    );
  }

  return (
    <Card isFlush>
      {sources.map(({ shortTitle, ...rowProps }, index) => (
        <Fragment key={rowProps.title}>
          {index > 0 && <Divider />}
          <ListRow {...rowProps} />
        </Fragment>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  chips: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
});

export default LocationSources;
