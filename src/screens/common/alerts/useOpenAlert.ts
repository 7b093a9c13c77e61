import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getAlertDestination } from '../../../domain/alertDestination';
import {
  type Notification,
  useMarkNotificationReadMutation,
} from '../../../store/api/notificationsApi';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectIsManager } from '../../../store/session/sessionSlice';
import { selectAgendaVisits } from '../../../store/sync/agendaSelectors';
import { showToast } from '../../../store/toastSlice';

/** Returns a function that marks an alert read and opens its subject. */
export function useOpenAlert(): (notification: Notification) => Promise<void> {
  const { t } = useTranslation('alerts');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isManager = useAppSelector(selectIsManager);
  const agendaVisits = useAppSelector(selectAgendaVisits);
  const [markRead] = useMarkNotificationReadMutation();

  return async function openAlert(notification) {
    const markReadRequest = markRead(notification.id);
    // The visit can have been reassigned since the alert was loaded, and requesting it would then get 403.
    const requiresAccessCheck =
      !isManager &&
      notification.visit?.isOwnVisit &&
      !agendaVisits.some(({ id }) => id === notification.subjectId);
    const { visit } = requiresAccessCheck
      ? await markReadRequest.unwrap()
      : notification;

    const destination = getAlertDestination(notification, {
      isManager,
      isOwnVisit: visit?.isOwnVisit ?? false,
    });
    if (destination) {
      const createAction =
        destination.name === 'Tabs' ? StackActions.popTo : StackActions.push;
      navigation.dispatch(createAction(destination.name, destination.params));
    } else {
      dispatch(showToast({ text: t('visitUnavailable') }));
    }
  };
}
