import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../components/common/IconButton';
import ListRow from '../../components/common/ListRow';
import { useDeviceStore } from '../../hooks/useRuntime';
import { colors, spacing } from '../../theme';
import workplaceKinds from './workplaceKinds';

/** The workplace among the search suggestions. `onShow` receives it when it is pressed. */
const WorkplaceRow = ({ onShow }) => {
  const navigation = useNavigation();
  const workplace = useDeviceStore('history', (state) => state.workplace);
  const setWorkplace = useDeviceStore('history', (state) => state.setWorkplace);

  if (!workplace) {
    return (
      <ListRow
        icon="briefcase-outline"
        title="Add your workplace or college"
        subtitle="See how far each home is from it"
        onPress={() => navigation.push('PlaceSearch', { isForWorkplace: true })}
      />
    );
  }

  const { title, icon } = workplaceKinds[workplace.kind];
  return (
    <View style={styles.row}>
      <ListRow
        icon={`${icon}-outline`}
        title={`Near ${title.toLowerCase()}`}
        subtitle={workplace.name}
        accessory={null}
        onPress={() => onShow(workplace)}
        style={styles.place}
      />
      <IconButton
        label={`Remove ${title.toLowerCase()}`}
        icon="close"
        variant="plain"
        color={colors.secondary}
        onPress={() => setWorkplace(null)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', paddingRight: spacing.xs },
  place: { flex: 1 },
});

export default WorkplaceRow;
