import type { PropsWithChildren } from 'react';
import { LaunchView } from '../../../components/LaunchView';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSyncStatus } from '../../../store/sync/syncSlice';
import { dismissNotices, retryStartup } from '../../../store/sync/syncThunks';
import { BlockingNotice } from './BlockingNotice';

/** Renders `children` once the stored data has loaded, unless the user must first be told about its state. */
export function StartupGate({ children }: PropsWithChildren) {
  const dispatch = useAppDispatch();
  const { startup, isKeyLost, isAccessDenied } =
    useAppSelector(selectSyncStatus);

  if (startup === 'loading') {
    return <LaunchView />;
  }
  if (startup === 'failed') {
    return (
      <BlockingNotice
        reason="startupFailed"
        onContinue={() => dispatch(retryStartup())}
      />
    );
  }
  if (isKeyLost || isAccessDenied) {
    return (
      <BlockingNotice
        reason={isKeyLost ? 'keyLost' : 'accessDenied'}
        onContinue={() => dispatch(dismissNotices())}
      />
    );
  }
  return children;
}
