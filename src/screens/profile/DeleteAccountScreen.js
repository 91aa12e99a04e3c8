import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Icon from '../../components/common/Icon';
import Input from '../../components/common/Input';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScrollContent from '../../components/common/ScrollContent';
import Text from '../../components/common/Text';
import { useIsOnline, useRuntime } from '../../hooks/useRuntime';
import { colors, spacing } from '../../theme';
import { showSuccessToast } from '../../utils/feedback';

const CONFIRMATION_WORD = 'DELETE';

const CONSEQUENCES = [
  { icon: 'eye-off-outline', text: 'Your listings leave the map now, and you are signed out everywhere.' },
  {
    icon: 'trash-outline',
    text: 'Your listings, photos, favourites, searches and messages are erased within 30 days.',
  },
  {
    icon: 'lock-closed-outline',
    text: 'You cannot sign in with this e-mail address again. To refuse it, we keep only a scrambled code (a keyed hash) made from it.',
  },
];

const DeleteAccountScreen = () => {
  const { session } = useRuntime();
  const isOnline = useIsOnline();
  const [confirmation, setConfirmation] = useState('');
  const deletion = useMutation({
    mutationFn: session.deleteAccount,
    onSuccess: () => showSuccessToast('Your account has been deleted'),
  });

  return (
    <Screen>
      <ScreenHeader title="Delete my account" />
      <ScrollContent reachesBottom>
        <Card style={styles.card}>
          <Text role="heading" variant="section">
            This cannot be undone
          </Text>
          {CONSEQUENCES.map(({ icon, text }) => (
            <View key={icon} style={styles.consequence}>
              <Icon name={icon} color={colors.danger} />
              <Text style={styles.text}>{text}</Text>
            </View>
          ))}
        </Card>
        <Input
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          error={isOnline ? deletion.error?.message : 'Deleting your account needs a connection'}
          value={confirmation}
          onChangeText={setConfirmation}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <Button
          title="Delete for good"
          variant="danger"
          isLoading={deletion.isPending}
          disabled={!isOnline || confirmation.trim().toUpperCase() !== CONFIRMATION_WORD}
          onPress={() => deletion.mutate()}
        />
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  consequence: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});

export default DeleteAccountScreen;
