import { StyleSheet, View } from 'react-native';

import { borders, colors } from '../../theme';

const Divider = () => <View style={styles.divider} />;

const styles = StyleSheet.create({
  divider: { backgroundColor: colors.border, height: borders.thin },
});

export default Divider;
