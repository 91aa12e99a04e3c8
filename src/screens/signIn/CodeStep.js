import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import Button from '../../components/common/Button';
import Input from '../../components/common/Input';
import Text from '../../components/common/Text';
import { useAccount, useIsOnline, useRuntime } from '../../hooks/useRuntime';
import { colors, spacing, typography } from '../../theme';
import { showSuccessToast } from '../../utils/feedback';
import { convertIndicDigits } from '../../utils/text';
import useCountdown from './useCountdown';

const CODE_LENGTH = 6;
const RESEND_INTERVAL_SECONDS = 60;

const CodeStep = ({ email, onChangeEmail }) => {
  const { session } = useRuntime();
  const { services } = useAccount();
  const isOnline = useIsOnline();
  const [code, setCode] = useState('');
  const [remainingSeconds, startCountdown] = useCountdown(RESEND_INTERVAL_SECONDS);

  const verification = useMutation({
    mutationFn: async (fullCode) => session.signIn(await services.accounts.verifyCode(email, fullCode)),
    onError: (error) => error.isRefusal && setCode(''),
  });
  const resend = useMutation({
    mutationFn: () => services.accounts.requestCode(email),
    onMutate: verification.reset,
    onSuccess() {
      startCountdown(RESEND_INTERVAL_SECONDS);
      showSuccessToast('We have sent a new code');
    },
  });

  const handleChangeText = (text) => {
    if (verification.isPending) return;
    const digits = convertIndicDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    resend.reset();
    verification.reset();
    if (digits.length === CODE_LENGTH) verification.mutate(digits);
  };

  return (
    <>
      <Text>
        Enter the code that we sent to <Text variant="strong">{email.trim()}</Text>
      </Text>
      <Input
        label="6-digit code"
        hint="It works for 10 minutes. Check your spam if it hasn't come."
        error={(verification.error ?? resend.error)?.message}
        accessory={verification.isPending && <ActivityIndicator color={colors.action} />}
        value={code}
        onChangeText={handleChangeText}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        inputStyle={styles.code}
      />
      {verification.isError && code !== '' && (
        <Button title="Try again" disabled={!isOnline} onPress={() => verification.mutate(code)} />
      )}
      <View style={styles.actions}>
        <Button
          title={remainingSeconds > 0 ? `Resend code in ${remainingSeconds} s` : 'Resend code'}
          variant="secondary"
          isLoading={resend.isPending}
          disabled={remainingSeconds > 0 || !isOnline}
          onPress={() => resend.mutate()}
        />
        <Button title="Use another e-mail" variant="plain" onPress={onChangeEmail} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  code: { fontFamily: typography.title.fontFamily, fontSize: typography.title.fontSize, letterSpacing: spacing.md },
  actions: { gap: spacing.xs },
});

export default CodeStep;
