import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { type PhotoQuery, usePhotoUriQuery } from '../../store/api/photosApi';
import { colours, radii, spacing } from '../../theme/tokens';
import { Icon, type IconSource } from '../Icon';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

const TILE_SIZE = 88;

export type ChartPhoto = Omit<PhotoQuery, 'size'>;

interface IconTileProps {
  icon: IconSource;
  label: string;
  onPress?(): void;
  isDisabled?: boolean;
}

export function IconTile({ icon, label, onPress, isDisabled }: IconTileProps) {
  const content = (
    <>
      <Icon source={icon} colour="primary" />
      <Typography
        variant="chip"
        colour="primary"
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Typography>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} disabled={isDisabled} style={styles.tile}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.tile}>{content}</View>
  );
}

interface PhotoTileProps {
  photo: ChartPhoto;
  label: string;
  onPress(): void;
}

export function PhotoTile({ photo, label, onPress }: PhotoTileProps) {
  const { t } = useTranslation('sync');
  const {
    data: uri,
    isFetching,
    isError,
    refetch,
  } = usePhotoUriQuery({ ...photo, size: 'thumbnail' });

  if (uri) {
    return (
      <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
        <Image source={{ uri }} resizeMethod="resize" style={styles.image} />
      </Touchable>
    );
  }
  if (isFetching) {
    return (
      <View style={styles.tile}>
        <ActivityIndicator aria-label={label} color={colours.primary} />
      </View>
    );
  }
  return isError ? (
    <IconTile icon={ImageOff} label={t('photos.reload')} onPress={refetch} />
  ) : (
    <IconTile icon={CloudUpload} label={t('photos.uploading')} />
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    backgroundColor: colours.primaryTint,
    borderRadius: radii.input,
  },
  image: { width: TILE_SIZE, height: TILE_SIZE },
});
