import { useMemo } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../../hooks/useRuntime';
import { colors, spacing, tones } from '../../theme';
import Icon from './Icon';
import Text from './Text';

/** Keeps every screen above the keyboard, and below the offline banner, which takes over the top inset. */
const AppFrame = ({ children }) => {
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const screenInsets = useMemo(() => (isOnline ? insets : { ...insets, top: 0 }), [insets, isOnline]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      {!isOnline && (
        <View role="alert" style={[styles.banner, { paddingTop: insets.top + spacing.sm }]}>
          <Icon name="cloud-offline-outline" color={tones.warning.text} />
          <Text variant="label" weight="semibold" color={tones.warning.text}>
            You are offline
          </Text>
        </View>
      )}
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.card, flex: 1 },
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
