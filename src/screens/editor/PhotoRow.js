import { StyleSheet, View } from 'react-native';
import Badge from '../../components/common/Badge';
import Card from '../../components/common/Card';
import IconButton from '../../components/common/IconButton';
import Notice from '../../components/common/Notice';
import ListingPhoto from '../../components/listings/ListingPhoto';
import { useAccount } from '../../hooks/useRuntime';
import { buildCardPhotoUrl } from '../../services/photoService';
import { colors, radius, sizes, spacing } from '../../theme';
import { ownerSizes } from '../../theme/owner';
import UploadStatus from './UploadStatus';
import useUploadState from './useUploadState';

const ACTION_COUNT = 4;

const PhotoRow = ({ photo, index, photoCount, isUploadDeferred, onMove, onRemove }) => {
  const { drafts } = useAccount();
  const upload = useUploadState(photo);
  const name = `photo ${index + 1}`;

  return (
    <Card isFlush role="group" aria-label={`Photo ${index + 1}`}>
      <View style={styles.row}>
        <View style={styles.preview}>
          <ListingPhoto
            url={photo.id && buildCardPhotoUrl(photo.id)}
            uri={photo.fileName && drafts.getPhotoUri(photo.fileName)}
            style={styles.photo}
          />
          {index === 0 && <Badge title="Cover" icon="star" tone="warning" style={styles.coverBadge} />}
        </View>
        <View style={styles.details}>
          <UploadStatus upload={upload} name={name} isDeferred={isUploadDeferred} />
          <View style={styles.actions}>
            <IconButton
              label={`Move ${name} up`}
              icon="arrow-up"
              variant="plain"
              disabled={index === 0}
              onPress={() => onMove(index - 1)}
            />
            <IconButton
              label={`Move ${name} down`}
              icon="arrow-down"
              variant="plain"
              disabled={index === photoCount - 1}
              onPress={() => onMove(index + 1)}
            />
            <IconButton
              label={`Make ${name} the cover`}
              icon="star-outline"
              variant="plain"
              disabled={index === 0}
              onPress={() => onMove(0)}
            />
            <IconButton
              label={`Remove ${name}`}
              icon="trash-outline"
              variant="plain"
              color={colors.danger}
              onPress={onRemove}
            />
          </View>
        </View>
      </View>
      {upload.error && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={upload.error}
          actionTitle="Retry"
          onAction={() => drafts.retryUpload(photo.fileName)}
          style={styles.error}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', padding: spacing.sm },
  preview: { flexShrink: 1, height: ownerSizes.photoPreviewHeight, width: ownerSizes.photoPreviewWidth },
  photo: { borderRadius: radius.small, flex: 1 },
  coverBadge: { bottom: spacing.xs, left: spacing.xs, position: 'absolute' },
  // With an automatic basis, Yoga would give the progress track the whole row and leave the preview no width.
  details: { flexBasis: ACTION_COUNT * sizes.touchTarget, flexGrow: 1, justifyContent: 'space-between' },
  actions: { flexDirection: 'row', justifyContent: 'space-between' },
  error: { borderRadius: 0 },
});

export default PhotoRow;
