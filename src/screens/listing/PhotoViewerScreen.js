import { Image } from 'expo-image';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import { useRuntime } from '../../hooks/useRuntime';
import { colors, spacing } from '../../theme';
import PhotoPager from './PhotoPager';

// ScrollView zooms on iOS only.
const MAX_ZOOM_SCALE = 3;

const PhotoViewerScreen = ({ navigation, route }) => {
  const { urls, initialIndex } = route.params;
  const { apiUrl } = useRuntime();
  const insets = useSafeAreaInsets();

  const renderPhoto = (url, index, size) => (
    <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} showsVerticalScrollIndicator={false} style={size}>
      <Image
        source={apiUrl + url}
        contentFit="contain"
        accessible
        accessibilityLabel={`Photo ${index + 1}`}
        style={size}
      />
    </ScrollView>
  );

  return (
    <Screen hasDarkTop backgroundColor={colors.panel}>
      <PhotoPager
        urls={urls}
        initialIndex={initialIndex}
        renderPhoto={renderPhoto}
        counterStyle={[styles.counter, { bottom: insets.bottom + spacing.gutter }]}
        style={styles.pager}
      />
      <IconButton
        label="Close"
        icon="close"
        variant="floating"
        onPress={navigation.goBack}
        style={[styles.close, { top: insets.top + spacing.sm }]}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  pager: { flex: 1 },
  counter: { backgroundColor: colors.panelRaised },
  close: { left: spacing.gutter, position: 'absolute' },
});

export default PhotoViewerScreen;
