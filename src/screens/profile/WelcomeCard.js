import { StyleSheet, View } from 'react-native';

import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Icon from '../../components/common/Icon';
import Text from '../../components/common/Text';
import { colors, spacing } from '../../theme';

const BENEFITS = [
  { icon: 'heart-outline', text: 'Keep your favourite homes' },
  { icon: 'notifications-outline', text: 'Get alerts for new matches' },
  { icon: 'chatbubbles-outline', text: 'Message owners, with no broker' },
];

const WelcomeCard = ({ onSignIn }) => (
  <Card style={styles.card}>
    <Text role="heading" variant="subheading">
      Find your thikana
    </Text>
    {BENEFITS.map(({ icon, text }) => (
      <View key={icon} style={styles.benefit}>
        <Icon name={icon} color={colors.action} />
        <Text style={styles.text}>{text}</Text>
      </View>
    ))}
    <Button title="Sign in" onPress={onSignIn} style={styles.button} />
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  benefit: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
  button: { marginTop: spacing.xs },
});

export default WelcomeCard;
