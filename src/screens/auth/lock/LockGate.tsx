import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { LaunchView } from '../../../components/LaunchView';
import { ScreenCoverProvider } from '../../../components/modal/ScreenCover';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { recordActivity } from '../../../store/lock/idleThunks';
import {
  selectIsContentHidden,
  selectLockStatus,
  selectWasEverUnlocked,
} from '../../../store/lock/lockSlice';
import {
  loadUnlockRecord,
  saveUnlockRecord,
} from '../../../store/lock/unlockRecordThunks';
import { selectUser } from '../../../store/session/sessionSlice';
import { PinOfferScreen } from './PinOfferScreen';
import { UnlockScreen } from './UnlockScreen';

/** Covers `children` while the app is locked or inactive. They stay mounted, so screens keep their state. */
export function LockGate({ children }: PropsWithChildren) {
  const dispatch = useAppDispatch();
  const { crashReporter } = useServices();
  const user = useAppSelector(selectUser);
  const status = useAppSelector(selectLockStatus);
  const isContentHidden = useAppSelector(selectIsContentHidden);
  const wasEverUnlocked = useAppSelector(selectWasEverUnlocked);
  const uid = user?.uid;
  const isLocked = user !== null && status !== 'unlocked';

  // The hashes are erased however the session ends, also by a remote sign-out.
  useEffect(() => {
    if (uid) {
      dispatch(loadUnlockRecord(uid));
    } else {
      dispatch(saveUnlockRecord(null)).catch(crashReporter.reportError);
    }
  }, [crashReporter, dispatch, uid]);

  useEffect(() => {
    if (!isLocked) {
      return;
    }
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        // The navigator would otherwise close the hidden screen.
        BackHandler.exitApp();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isLocked]);

  function renderCover(): ReactNode {
    if (!user || !isContentHidden) {
      return null;
    }
    if (status === 'locked') {
      return <UnlockScreen user={user} />;
    }
    return status === 'offeringPin' ? <PinOfferScreen /> : <LaunchView />;
  }

  // Both events bubble through the React tree, so they also arrive from inside a `Modal`.
  const handleActivity = () => dispatch(recordActivity());

  return (
    <View
      onTouchStart={handleActivity}
      onPointerDown={handleActivity}
      style={styles.container}
    >
      <ScreenCoverProvider cover={renderCover()}>
        {(wasEverUnlocked || !user) && children}
      </ScreenCoverProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
