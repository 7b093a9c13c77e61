import {
  CachesDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { Sharing } from '../types';

export const nativeSharing: Sharing = {
  async shareFile({ fileName, mimeType, contentBase64 }) {
    const path = `${CachesDirectoryPath}/${fileName}`;
    await writeFile(path, contentBase64, 'base64');
    try {
      await Share.open({
        url: `file://${path}`,
        type: mimeType,
        failOnCancel: false,
      });
    } finally {
      await unlink(path);
    }
  },
};
