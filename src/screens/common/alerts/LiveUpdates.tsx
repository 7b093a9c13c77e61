import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { PushNotification } from '../../../services/push';
import { useServices } from '../../../services/ServicesContext';
import { useLazyListNewestNotificationsQuery } from '../../../store/api/notificationsApi';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { startLiveUpdates } from '../../../store/live/liveUpdates';
import { selectIsContentHidden } from '../../../store/lock/lockSlice';
import { AlertBanner } from './AlertBanner';
import { useOpenAlert } from './useOpenAlert';

/** Keeps every screen current while it is mounted, and shows a banner for the newest alert. */
export function LiveUpdates() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { push } = useServices();
  const isContentHidden = useAppSelector(selectIsContentHidden);
  const openAlert = useOpenAlert();
  const [listNewestNotifications] = useLazyListNewestNotificationsQuery();
  const [notification, setNotification] = useState<PushNotification>();
  const dismissBanner = useCallback(() => setNotification(undefined), []);

  useEffect(() => dispatch(startLiveUpdates()), [dispatch]);
  useEffect(
    () =>
      push.onMessage(message => {
        if (message.kind === 'notification') {
          setNotification(message.notification);
        }
      }),
    [push],
  );

  const [openNotification] = useAsyncAction(async (notificationId: string) => {
    const { data } = await listNewestNotifications();
    dismissBanner();
    // Only the stored notification says whether its subject can be opened.
    const storedNotification = data?.items.find(
      ({ id }) => id === notificationId,
    );
    if (storedNotification) {
      await openAlert(storedNotification);
    } else {
      navigation.navigate('Alerts');
    }
  });

  return notification && !isContentHidden ? (
    <AlertBanner
      notification={notification}
      onOpen={() => openNotification(notification.id)}
      onDismiss={dismissBanner}
    />
  ) : null;
}
