import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ListScreen } from '../../../components/ListScreen';
import { PagedList } from '../../../components/PagedList';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import {
  useCountUnreadNotificationsQuery,
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
} from '../../../store/api/notificationsApi';
import { spacing } from '../../../theme/tokens';
import { AlertCard } from './AlertCard';
import { useOpenAlert } from './useOpenAlert';

export function AlertsScreen() {
  const { t } = useTranslation('alerts');
  const nowMs = useCurrentTime();
  const query = useListNotificationsInfiniteQuery();
  const unreadCount =
    useCountUnreadNotificationsQuery().currentData?.unreadCount;
  const newestNotification = query.currentData?.pages[0]?.items[0];
  const [markNotificationsRead] = useMarkNotificationsReadMutation();
  const [openAlert] = useAsyncAction(useOpenAlert());
  const [markAllRead, isMarkingRead] = useAsyncAction((createdUntil: string) =>
    markNotificationsRead({ createdUntil }).unwrap(),
  );

  return (
    <ListScreen
      title={t('title')}
      headerAccessory={
        newestNotification && unreadCount ? (
          <Button
            variant="link"
            icon={CheckCheck}
            label={t('markAllRead')}
            isLoading={isMarkingRead}
            onPress={() => markAllRead(newestNotification.createdAt)}
            style={styles.headerButton}
          />
        ) : null
      }
    >
      <PagedList
        query={query}
        emptyState={{
          icon: Bell,
          title: t('empty.title'),
          message: t('empty.message'),
        }}
        renderItem={notification => (
          <AlertCard
            notification={notification}
            nowMs={nowMs}
            onPress={() => openAlert(notification)}
          />
        )}
      />
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  headerButton: { maxWidth: '50%', marginRight: spacing.sm },
});
