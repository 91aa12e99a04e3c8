import { StyleSheet, View } from 'react-native';
import Icon from '../../components/common/Icon';
import Text from '../../components/common/Text';
import { colors, radius, spacing, tones } from '../../theme';
import { ownerSizes } from '../../theme/owner';

function describeUpload({ isUploaded, error }, isDeferred) {
  if (isUploaded) return { title: 'Uploaded', icon: 'checkmark-circle', color: tones.success.text };
  if (error) return { title: 'Not uploaded', icon: 'close-circle', color: colors.danger };
  return {
    title: isDeferred ? 'Uploads on save' : 'Waiting for network',
    icon: 'time-outline',
    color: tones.warning.text,
  };
}

/** `isDeferred` is true in a published listing, whose photos wait for "Save changes". */
const UploadStatus = ({ upload, name, isDeferred }) => {
  if (!upload.isUploaded && upload.progress !== undefined) {
    const percent = Math.round(upload.progress * 100);
    return (
      <View
        accessible
        role="progressbar"
        aria-label={`Uploading ${name}`}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.status}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
        <Text variant="caption">{percent}%</Text>
      </View>
    );
  }

  const { title, icon, color } = describeUpload(upload, isDeferred);
  return (
    <View style={styles.status}>
      <Icon name={icon} size="small" color={color} />
      <Text variant="caption" weight="medium" color={color}>
        {title}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  status: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingTop: spacing.sm,
  },
  track: {
    backgroundColor: colors.border,
    borderRadius: radius.pill,
    flex: 1,
    height: ownerSizes.progressTrack,
    overflow: 'hidden',
  },
  fill: { backgroundColor: colors.action, height: '100%' },
});

export default UploadStatus;
