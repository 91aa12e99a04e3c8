import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { formatDay } from '../../utils/messageDates';
import Text from '../common/Text';

const DaySeparator = ({ timestamp }) => (
  <Text role="heading" variant="caption" weight="semibold" align="center" style={styles.separator}>
    {formatDay(timestamp)}
  </Text>
);

const styles = StyleSheet.create({
  separator: { marginTop: spacing.gutter },
});

export default DaySeparator;
