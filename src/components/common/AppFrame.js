import { useMemo } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import useAnnouncement from '../../hooks/useAnnouncement';
import useIsKeyboardOpen from '../../hooks/useIsKeyboardOpen';
import { useIsOnline } from '../../hooks/useRuntime';
import { colors, spacing, tones } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Toasts from './Toasts';

const OFFLINE_MESSAGE = 'You are offline';

/** Keeps every screen and toast between the offline banner and the keyboard, which take over the insets they cover. */
const AppFrame = ({ children }) => {
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const isKeyboardOpen = useIsKeyboardOpen();
  const screenInsets = useMemo(
    () => ({ ...insets, top: isOnline ? insets.top : 0, bottom: isKeyboardOpen ? 0 : insets.bottom }),
    [insets, isOnline, isKeyboardOpen],
  );
  useAnnouncement(!isOnline && OFFLINE_MESSAGE);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      {!isOnline && (
        <View role="alert" style={[styles.banner, { paddingTop: insets.top + spacing.sm }]}>
          <Icon name="cloud-offline-outline" color={tones.warning.text} />
          <Text variant="label" weight="semibold" color={tones.warning.text}>
            {OFFLINE_MESSAGE}
          </Text>
        </View>
      )}
      <SafeAreaInsetsContext value={screenInsets}>
        <View style={styles.body}>
          {children}
          <Toasts />
        </View>
      </SafeAreaInsetsContext>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.card, flex: 1 },
  body: { flex: 1 },
  banner: {
    alignItems: 'center',
    backgroundColor: tones.warning.fill,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    paddingBottom: spacing.sm,
  },
});

export default AppFrame;
