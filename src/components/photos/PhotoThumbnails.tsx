import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { PhotoTile } from './PhotoTile';
import { PhotoViewer } from './PhotoViewer';

interface PhotoThumbnailsProps {
  visitId: string;
  photoIds: string[];
  /** The visit's `uploadedPhotoIds`. Any other photo is read from this phone, or shown as uploading. */
  uploadedPhotoIds: string[];
  /** Adds a remove button to the viewer. */
  onRemove?(photoId: string): void;
  /** A tile after the photos. */
  children?: ReactNode;
}

/** A note's photos. Each opens the full-screen viewer. */
export function PhotoThumbnails({
  visitId,
  photoIds,
  uploadedPhotoIds,
  onRemove,
  children,
}: PhotoThumbnailsProps) {
  const { t } = useTranslation('sync');
  const [openPhotoId, setOpenPhotoId] = useState<string>();
  const photos = [...new Set(photoIds)].map(photoId => ({
    visitId,
    photoId,
    isUploaded: uploadedPhotoIds.includes(photoId),
  }));
  const openPhoto = photos.find(({ photoId }) => photoId === openPhotoId);

  if (photos.length === 0 && !children) {
    return null;
  }
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <PhotoTile
          key={photo.photoId}
          photo={photo}
          label={t('photos.position', {
            number: index + 1,
            total: photos.length,
          })}
          onPress={() => setOpenPhotoId(photo.photoId)}
        />
      ))}
      {children}
      {openPhoto && (
        <PhotoViewer
          photo={openPhoto}
          index={photos.indexOf(openPhoto)}
          photoCount={photos.length}
          onChangeIndex={index => setOpenPhotoId(photos[index]?.photoId)}
          onClose={() => setOpenPhotoId(undefined)}
          onRemove={onRemove}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
