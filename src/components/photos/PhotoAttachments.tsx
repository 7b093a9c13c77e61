import Camera from 'lucide-react-native/icons/camera';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_PHOTOS_PER_NOTE } from '../../domain/limits';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import {
  deleteDraftPhotos,
  saveDraftPhoto,
} from '../../store/sync/photoThunks';
import { spacing } from '../../theme/tokens';
import type { Visit } from '../../types/api';
import { Notice } from '../Notice';
import { Typography } from '../Typography';
import { PhotoThumbnails } from './PhotoThumbnails';
import { IconTile } from './PhotoTile';

interface PhotoAttachmentsProps {
  visit: Pick<Visit, 'id' | 'orgId' | 'uploadedPhotoIds'>;
  /** Keep these in a draft: a photo that is in no draft and no saved note is deleted at the next start. */
  photoIds: string[];
  onChange(photoIds: string[]): void;
}

/** Takes, shows and removes the photos of a note that is being written. */
export function PhotoAttachments(props: PhotoAttachmentsProps) {
  const { visit, photoIds } = props;
  const { t } = useTranslation(['sync', 'common']);
  const dispatch = useAppDispatch();
  const { camera, dialogs, externalApps } = useServices();
  const [cameraFailure, setCameraFailure] = useState<
    'denied' | 'blocked' | 'unavailable'
  >();
  // The note can change while a photo is being saved, and an earlier `onChange` would undo that.
  const latestPropsRef = useRef(props);
  useEffect(() => {
    latestPropsRef.current = props;
  });

  const [openSettings] = useAsyncAction(() => externalApps.openSettings());

  const [addPhoto, isAdding] = useAsyncAction(async () => {
    setCameraFailure(undefined);
    const result = await camera.takePhoto();
    if (result.status === 'taken') {
      const photoId = await dispatch(
        saveDraftPhoto(visit.orgId, result.jpegBase64),
      );
      const latestProps = latestPropsRef.current;
      latestProps.onChange([...latestProps.photoIds, photoId]);
    } else if (result.status !== 'cancelled') {
      setCameraFailure(result.status);
    }
  });

  const [removePhoto] = useAsyncAction(async (photoId: string) => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('photos.remove.title'),
      message: t('photos.remove.message'),
      confirmLabel: t('photos.remove.confirm'),
      cancelLabel: t('common:actions.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const latestProps = latestPropsRef.current;
      latestProps.onChange(latestProps.photoIds.filter(id => id !== photoId));
      await dispatch(deleteDraftPhotos(id => id === photoId));
    }
  });

  return (
    <View style={styles.attachments}>
      <PhotoThumbnails
        visitId={visit.id}
        photoIds={photoIds}
        uploadedPhotoIds={visit.uploadedPhotoIds}
        onRemove={removePhoto}
      >
        {photoIds.length < MAX_PHOTOS_PER_NOTE && (
          <IconTile
            icon={Camera}
            label={t('photos.add')}
            isDisabled={isAdding}
            onPress={addPhoto}
          />
        )}
      </PhotoThumbnails>
      <Typography variant="caption">
        {t(photoIds.length === 0 ? 'photos.emptyHint' : 'photos.countHint', {
          number: photoIds.length,
          limit: MAX_PHOTOS_PER_NOTE,
        })}
      </Typography>
      {cameraFailure && (
        <Notice
          tone="warning"
          message={t(`photos.camera.${cameraFailure}`)}
          action={
            cameraFailure === 'blocked'
              ? {
                  label: t('common:actions.openSettings'),
                  onPress: openSettings,
                }
              : undefined
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  attachments: { gap: spacing.sm },
});
