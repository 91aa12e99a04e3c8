import { StyleSheet, View } from 'react-native';

import Text from '../../components/common/Text';
import { spacing } from '../../theme';

const Section = ({ title, children }) => (
  <View style={styles.section}>
    <Text role="heading" variant="section">
      {title}
    </Text>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
});

export default Section;
