import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../theme';
import IconButton from './IconButton';
import Text from './Text';

/** The header of a stack screen: Back, a centred title, and an optional `action` element. */
const ScreenHeader = ({ title, action, onBack }) => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <IconButton label="Back" icon="chevron-back" onPress={onBack ?? navigation.goBack} />
      <Text role="heading" variant="section" align="center" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.header,
    paddingHorizontal: spacing.gutter,
  },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget },
});

export default ScreenHeader;
