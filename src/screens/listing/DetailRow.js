import { StyleSheet, View } from 'react-native';

import Text from '../../components/common/Text';
import { colors, spacing } from '../../theme';

const DetailRow = ({ name, value, isTotal = false }) => (
  <View accessible aria-label={`${name}: ${value}`} style={styles.row}>
    <Text variant={isTotal ? 'strong' : 'body'} style={styles.name}>
      {name}
    </Text>
    <Text variant={isTotal ? 'strong' : 'body'} color={colors.heading}>
      {value}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  name: { flex: 1 },
});

export default DetailRow;
