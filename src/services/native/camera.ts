import { unlink } from '@dr.pogodin/react-native-fs';
import { launchCamera } from 'react-native-image-picker';
import type { Camera } from '../types';

const MAX_EDGE_PIXELS = 1600;

export const nativeCamera: Camera = {
  async takePhoto() {
    const response = await launchCamera({
      mediaType: 'photo',
      saveToPhotos: false,
      includeBase64: true,
      maxWidth: MAX_EDGE_PIXELS,
      maxHeight: MAX_EDGE_PIXELS,
      quality: 0.7,
    });
    const asset = response.assets?.[0];
    if (response.didCancel) {
      return { status: 'cancelled' };
    }
    if (!asset?.base64 || !asset.uri) {
      return {
        status: response.errorCode === 'permission' ? 'blocked' : 'unavailable',
      };
    }
    await unlink(asset.uri);
    return { status: 'taken', jpegBase64: asset.base64 };
  },
};
