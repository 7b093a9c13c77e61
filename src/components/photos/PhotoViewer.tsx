import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePhotoUriQuery } from '../../store/api/photosApi';
import { colours, spacing } from '../../theme/tokens';
import { FixedRegion } from '../FixedRegion';
import { IconButton } from '../IconButton';
import { ErrorState, LoadingState } from '../LoadStates';
import { ModalLayer } from '../modal/ModalLayer';
import { Typography } from '../Typography';
import type { ChartPhoto } from './PhotoTile';
import { ZoomableImage } from './ZoomableImage';

const ZOOM_SCALE = 2.5;

interface FullPhotoProps {
  photo: ChartPhoto;
  label: string;
  scale: number;
}

function FullPhoto({ photo, label, scale }: FullPhotoProps) {
  const { t } = useTranslation('sync');
  const {
    data: uri,
    error,
    isFetching,
    refetch,
  } = usePhotoUriQuery({ ...photo, size: 'full' });

  if (uri) {
    return <ZoomableImage uri={uri} label={label} scale={scale} />;
  }
  if (isFetching) {
    return <LoadingState />;
  }
  return error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <Typography align="center">{t('photos.uploadingDetail')}</Typography>
  );
}

interface PhotoViewerProps {
  photo: ChartPhoto;
  index: number;
  photoCount: number;
  onChangeIndex(index: number): void;
  onClose(): void;
  onRemove?(photoId: string): void;
}

/** A full-screen photo that is open while it is mounted. */
export function PhotoViewer({
  photo,
  index,
  photoCount,
  onChangeIndex,
  onClose,
  onRemove,
}: PhotoViewerProps) {
  const { t } = useTranslation(['sync', 'common']);
  const { top, bottom } = useSafeAreaInsets();
  const [isZoomed, setIsZoomed] = useState(false);
  const title = t('photos.position', { number: index + 1, total: photoCount });

  return (
    <ModalLayer label={title} onClose={onClose}>
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <FixedRegion style={styles.bar}>
          <IconButton
            icon={X}
            label={t('common:actions.close')}
            onPress={onClose}
          />
          <Typography role="heading" variant="heading" style={styles.title}>
            {title}
          </Typography>
          <IconButton
            icon={isZoomed ? ZoomOut : ZoomIn}
            label={t(isZoomed ? 'photos.zoomOut' : 'photos.zoomIn')}
            onPress={() => setIsZoomed(!isZoomed)}
          />
          {onRemove && (
            <IconButton
              icon={Trash}
              colour="error"
              label={t('photos.remove.confirm')}
              onPress={() => onRemove(photo.photoId)}
            />
          )}
        </FixedRegion>
        <View style={styles.content}>
          <FullPhoto
            key={photo.photoId}
            photo={photo}
            label={title}
            scale={isZoomed ? ZOOM_SCALE : 1}
          />
        </View>
        {photoCount > 1 && (
          <View style={styles.bar}>
            <IconButton
              icon={ChevronLeft}
              label={t('photos.previous')}
              isDisabled={index === 0}
              onPress={() => onChangeIndex(index - 1)}
            />
            <IconButton
              icon={ChevronRight}
              label={t('photos.next')}
              isDisabled={index === photoCount - 1}
              onPress={() => onChangeIndex(index + 1)}
            />
          </View>
        )}
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colours.surface },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.sm,
  },
  title: { flex: 1 },
  content: { flex: 1, justifyContent: 'center' },
});
