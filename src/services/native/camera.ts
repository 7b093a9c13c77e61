import {
  CachesDirectoryPath,
  readdir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { launchCamera } from 'react-native-image-picker';
import type { Camera, CrashReporter } from '../types';
import { requestPermission } from './permissions';

const MAX_EDGE_PIXELS = 1600;

/** Where react-native-image-picker writes unencrypted photos. On Android, it writes the original too. */
const PICKER_OUTPUT =
  Platform.OS === 'ios'
    ? { directory: TemporaryDirectoryPath, namePattern: /\.jpg$/ }
    : { directory: CachesDirectoryPath, namePattern: /^rn_image_picker_/ };

async function deletePickerFiles(): Promise<void> {
  const { directory, namePattern } = PICKER_OUTPUT;
  await Promise.all(
    (await readdir(directory))
      .filter(name => namePattern.test(name))
      .map(name => unlink(`${directory}/${name}`)),
  );
}

export function createNativeCamera({ reportError }: CrashReporter): Camera {
  // A photo is left behind if the process ends while the camera is open.
  deletePickerFiles().catch(reportError);

  return {
    async takePhoto() {
      // The picker checks no permission on iOS, where a denial gives a black viewfinder.
      const permission = await requestPermission('camera');
      if (permission !== 'granted') {
        return { status: permission };
      }
      const response = await launchCamera({
        mediaType: 'photo',
        saveToPhotos: false,
        includeBase64: true,
        maxWidth: MAX_EDGE_PIXELS,
        maxHeight: MAX_EDGE_PIXELS,
        quality: 0.7,
        // `fullScreen` would detach the open sheet's views from their window.
        presentationStyle: 'overFullScreen',
      });
      await deletePickerFiles().catch(reportError);

      const jpegBase64 = response.assets?.[0]?.base64;
      if (jpegBase64) {
        return { status: 'taken', jpegBase64 };
      }
      return { status: response.didCancel ? 'cancelled' : 'unavailable' };
    },
  };
}
