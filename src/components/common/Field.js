import { StyleSheet, View } from 'react-native';

import useAnnouncement from '../../hooks/useAnnouncement';
import { colors, spacing } from '../../theme';
import Text from './Text';

/** A control with its label above, and its error or else its hint below. */
const Field = ({ label, hint, error, style, children }) => {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {label ? <Text variant="strong">{label}</Text> : null}
      {children}
      {error ? (
        <Text role="alert" variant="caption" weight="medium" color={colors.danger}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});

export default Field;
