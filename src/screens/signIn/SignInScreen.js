import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from '../../components/common/IconButton';
import Logo from '../../components/common/Logo';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import ProfileForm from '../../components/account/ProfileForm';
import useFocusedInputScroll from '../../components/common/useFocusedInputScroll';
import { useIsOnline, useRuntime, useUser } from '../../hooks/useRuntime';
import { colors, radius, spacing } from '../../theme';
import CodeStep from './CodeStep';
import EmailStep from './EmailStep';
import signInReasons from './signInReasons';

const SignInScreen = ({ navigation, route }) => {
  const sessionStore = useRuntime().stores.session;
  const insets = useSafeAreaInsets();
  const inputScrollProps = useFocusedInputScroll();
  const isOnline = useIsOnline();
  const user = useUser();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const { title, message } = signInReasons[route.params.reason];
  const isComplete = Boolean(user?.displayName);

  useEffect(() => {
    if (isComplete) navigation.goBack();
  }, [isComplete, navigation]);

  // However the screen closes, the action that asked for sign-in resumes.
  useEffect(() => {
    const { onSignInClosed } = sessionStore.getState();
    sessionStore.setState({ isExpired: false, onSignInClosed: null });
    return () => onSignInClosed?.();
  }, [sessionStore]);

  const renderStep = () => {
    if (user && !isComplete) {
      return (
        <>
          <Text role="heading" variant="subheading">
            What should we call you?
          </Text>
          <ProfileForm user={user} submitTitle="Continue" />
        </>
      );
    }
    if (isCodeSent) return <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />;
    return <EmailStep email={email} onChangeEmail={setEmail} onCodeSent={() => setIsCodeSent(true)} />;
  };

  return (
    <Screen hasDarkTop backgroundColor={colors.card}>
      <View style={[styles.topBar, { paddingTop: insets.top + spacing.sm }]}>
        <Logo />
        <Text variant="subheading" color={colors.onDark} style={styles.brand}>
          Thikana
        </Text>
        <IconButton label="Close" icon="close" variant="plain" color={colors.onDark} onPress={navigation.goBack} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" bounces={false} {...inputScrollProps}>
        <View style={styles.panel}>
          <Text role="heading" variant="title" color={colors.onDark}>
            {title}
          </Text>
          <Text color={colors.onDarkSecondary}>{message}</Text>
        </View>
        <View style={[styles.form, { paddingBottom: insets.bottom + spacing.gutter }]}>
          {!isOnline && <Notice tone="warning" icon="cloud-offline-outline" message="Signing in needs a connection" />}
          {renderStep()}
        </View>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  topBar: {
    alignItems: 'center',
    backgroundColor: colors.panel,
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  brand: { flex: 1 },
  panel: {
    backgroundColor: colors.panel,
    borderBottomLeftRadius: radius.panel,
    borderBottomRightRadius: radius.panel,
    gap: spacing.sm,
    paddingBottom: spacing.xl,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gutter,
  },
  form: { gap: spacing.gutter, paddingHorizontal: spacing.gutter, paddingTop: spacing.xl },
});

export default SignInScreen;
