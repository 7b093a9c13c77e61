import { SyncStatusScreen } from '../../screens/common/sync/SyncStatusScreen';
import type { FeatureScreens } from '../types';

export const syncScreens: FeatureScreens = {
  signedIn: { SyncStatus: SyncStatusScreen },
};
