import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { colors } from '../../theme';
import Icon from '../common/Icon';

/**
 * A photo at a server-relative `url`, or a device file at `uri`, over an icon that shows until it loads.
 * `placeholderUrl` is a smaller copy that is likely to be cached.
 */
const ListingPhoto = ({ url, uri, placeholderUrl, label, style }) => {
  const { apiUrl } = useRuntime();
  const sourceUri = uri ?? (url && apiUrl + url);
  return (
    <View style={[styles.frame, style]}>
      <Icon name="image-outline" size="large" color={colors.inactive} />
      {sourceUri ? (
        <Image
          source={sourceUri}
          recyclingKey={sourceUri}
          placeholder={placeholderUrl && apiUrl + placeholderUrl}
          placeholderContentFit="cover"
          accessibilityLabel={label ?? ''}
          accessible={Boolean(label)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { alignItems: 'center', backgroundColor: colors.skeleton, justifyContent: 'center', overflow: 'hidden' },
});

export default ListingPhoto;
