import { type PropsWithChildren, useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { LaunchView } from '../../../components/LaunchView';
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
      () => true,
    );
    return () => subscription.remove();
  }, [isLocked]);

  // Both events bubble through the React tree, so they also arrive from inside a `Modal`.
  const handleActivity = () => dispatch(recordActivity());

  return (
    <View
      onTouchStart={handleActivity}
      onPointerDown={handleActivity}
      style={styles.container}
    >
      <View
        aria-hidden={isContentHidden}
        collapsable={false}
        style={[styles.container, isLocked && styles.hidden]}
      >
        {(wasEverUnlocked || !user) && children}
      </View>
      {user && isContentHidden && (
        <View style={StyleSheet.absoluteFill}>
          {status === 'locked' && <UnlockScreen user={user} />}
          {status === 'offeringPin' && <PinOfferScreen />}
          {status === 'unlocked' && <LaunchView />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // `display: 'none'` would discard the native views, and their scroll positions with them.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
