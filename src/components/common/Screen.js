import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useRuntime';
import { colors } from '../../theme';

/** The root of a screen. `hasDarkTop` turns the status bar's text white, unless the amber banner lies under it. */
const Screen = ({ hasDarkTop = false, backgroundColor = colors.background, children }) => {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  return (
    <View style={[styles.screen, { backgroundColor }]}>
      {isFocused && <StatusBar style={hasDarkTop && isOnline ? 'light' : 'dark'} />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

export default Screen;
