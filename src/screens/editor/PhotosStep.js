import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import Field from '../../components/common/Field';
import Notice from '../../components/common/Notice';
import useOpenSettings from '../../hooks/useOpenSettings';
import { useAccount } from '../../hooks/useRuntime';
import { spacing } from '../../theme';
import { showErrorToast } from '../../utils/feedback';
import { MAX_PHOTO_COUNT } from '../../utils/listingForm';
import PhotoRow from './PhotoRow';
import PhotoSourceTile from './PhotoSourceTile';

const SOURCES = [
  { source: 'library', title: 'Choose photos', icon: 'images-outline' },
  { source: 'camera', title: 'Take a photo', icon: 'camera-outline' },
];
const DENIAL_MESSAGES = {
  camera: 'Thikana needs the camera to take photos of your home. Allow it in settings.',
  library: 'Thikana needs your photos to add them to the listing. Allow it in settings.',
};

function describePhotoCount(photoCount) {
  if (photoCount === 0) return 'Add 1 to 10. Show the living room, each bedroom, the kitchen and the bathroom.';
  return `${photoCount} of ${MAX_PHOTO_COUNT} photos. The first one is the cover.`;
}

const PhotosStep = ({ draft, form: { photos }, errors, onChange }) => {
  const { drafts } = useAccount();
  const openSettings = useOpenSettings();
  const adding = useMutation({
    mutationFn: (source) => drafts.addPhotos(draft.id, source),
    onError: (_, source) => showErrorToast(`Couldn't open ${source === 'camera' ? 'the camera' : 'your photos'}`),
  });

  const listOtherPhotos = (photo) => photos.filter((other) => other !== photo);

  const movePhoto = (photo, index) => {
    const reorderedPhotos = listOtherPhotos(photo);
    reorderedPhotos.splice(index, 0, photo);
    onChange({ photos: reorderedPhotos });
  };

  return (
    <>
      <Field hint={describePhotoCount(photos.length)} error={errors.photoIds}>
        <View style={styles.sources}>
          {SOURCES.map(({ source, title, icon }) => (
            <PhotoSourceTile
              key={source}
              title={title}
              icon={icon}
              isLoading={adding.isPending && adding.variables === source}
              disabled={adding.isPending || photos.length >= MAX_PHOTO_COUNT}
              onPress={() => adding.mutate(source)}
            />
          ))}
        </View>
      </Field>
      {adding.data?.isDenied && (
        <Notice
          tone="warning"
          icon="lock-closed-outline"
          message={DENIAL_MESSAGES[adding.variables]}
          actionTitle="Open settings"
          onAction={openSettings}
        />
      )}
      <View style={styles.photos}>
        {photos.map((photo, index) => (
          <PhotoRow
            key={photo.id ?? photo.fileName}
            photo={photo}
            index={index}
            photoCount={photos.length}
            isUploadDeferred={draft.isPublished}
            onMove={(newIndex) => movePhoto(photo, newIndex)}
            onRemove={() => onChange({ photos: listOtherPhotos(photo) })}
          />
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', gap: spacing.md },
  photos: { gap: spacing.md },
});

export default PhotosStep;
