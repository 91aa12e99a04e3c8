import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/common/Button';
import Input from '../../components/common/Input';
import Text from '../../components/common/Text';
import useOpenServerPage from '../../hooks/useOpenServerPage';
import { useAccount, useIsOnline } from '../../hooks/useRuntime';

const EmailStep = ({ email, onChangeEmail, onCodeSent }) => {
  const { services } = useAccount();
  const isOnline = useIsOnline();
  const openServerPage = useOpenServerPage();
  const request = useMutation({ mutationFn: () => services.accounts.requestCode(email), onSuccess: onCodeSent });

  const handleChangeText = (text) => {
    request.reset();
    onChangeEmail(text);
  };

  return (
    <>
      <Input
        label="E-mail address"
        icon="mail-outline"
        placeholder="name@example.com"
        hint="We'll e-mail you a 6-digit code. No password needed."
        error={request.error?.message}
        value={email}
        onChangeText={handleChangeText}
        onSubmitEditing={() => request.mutate()}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
      />
      <Button title="Send code" isLoading={request.isPending} disabled={!isOnline} onPress={() => request.mutate()} />
      {request.error?.status === 429 && <Button title="I have a code" variant="secondary" onPress={onCodeSent} />}
      <View>
        <Text variant="caption" align="center">
          By continuing, you agree to our
        </Text>
        <View style={styles.links}>
          <Button title="Terms of use" role="link" variant="plain" isPill onPress={() => openServerPage('/terms')} />
          <Button
            title="Privacy policy"
            role="link"
            variant="plain"
            isPill
            onPress={() => openServerPage('/privacy')}
          />
        </View>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});

export default EmailStep;
