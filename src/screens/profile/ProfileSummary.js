import { StyleSheet, View } from 'react-native';

import Avatar from '../../components/common/Avatar';
import Text from '../../components/common/Text';
import { colors, spacing } from '../../theme';
import { formatPhone } from '../../utils/text';

const ProfileSummary = ({ profile }) => (
  <View style={styles.summary}>
    <Avatar name={profile.displayName || profile.email} isLarge />
    <View style={styles.texts}>
      <Text variant="subheading" color={colors.onDark} numberOfLines={2}>
        {profile.displayName || 'No name yet'}
      </Text>
      <Text variant="caption" color={colors.onDarkSecondary} numberOfLines={1}>
        {profile.email}
      </Text>
      <Text variant="caption" color={colors.onDarkSecondary}>
        {profile.phone ? formatPhone(profile.phone) : 'No phone number'}
      </Text>
    </View>
  </View>
);

const styles = StyleSheet.create({
  summary: { alignItems: 'center', flexDirection: 'row', gap: spacing.gutter, paddingBottom: spacing.xs },
  texts: { flex: 1, gap: spacing.xxs },
});

export default ProfileSummary;
