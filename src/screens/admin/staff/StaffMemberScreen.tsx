import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '../../../components/Card';
import { InfoRow } from '../../../components/InfoRow';
import { Notice } from '../../../components/Notice';
import { ActionRow } from '../../../components/patients/ActionRow';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Typography } from '../../../components/Typography';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useExternalApps } from '../../../hooks/useExternalApps';
import { useGetMembershipQuery } from '../../../store/api/staffApi';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../../store/session/sessionSlice';
import { synchroniseNow } from '../../../store/sync/syncThunks';
import type { Schemas } from '../../../types/api';
import type { ScreenProps } from '../../../types/routes';
import { LastSyncRow } from './LastSyncRow';
import { MembershipActions } from './MembershipActions';
import { getMembershipName, MembershipRow } from './MembershipRow';
import { OpenChartSection } from './OpenChartSection';
import { RoleSection } from './RoleSection';
import { useMembershipChange } from './useMembershipChange';

export function StaffMemberScreen({ route }: ScreenProps<'StaffMember'>) {
  const { t } = useTranslation('organisation');
  const query = useGetMembershipQuery(route.params.membershipId);
  const membership = query.currentData;
  const isOwnMembership = useAppSelector(selectUser)?.uid === membership?.uid;

  return (
    <Screen
      title={t(
        membership?.status === 'invited' ? 'picker.invitation' : 'member.title',
      )}
      onRefresh={query.refetch}
      actionBar={
        membership &&
        !isOwnMembership && <MembershipActions membership={membership} />
      }
    >
      <QueryView query={query}>
        {detail => (
          <MembershipDetail
            membership={detail}
            isOwnMembership={isOwnMembership}
          />
        )}
      </QueryView>
    </Screen>
  );
}

interface MembershipDetailProps {
  membership: Schemas['MembershipDetailResponse'];
  isOwnMembership: boolean;
}

function MembershipDetail({
  membership,
  isOwnMembership,
}: MembershipDetailProps) {
  const { t } = useTranslation('organisation');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { formatFullDateTime } = useDateFormat();
  const { openDialer } = useExternalApps();
  const [changeRole] = useMembershipChange(
    membership,
    isOwnMembership ? 'ownRole' : 'role',
    () => isOwnMembership && dispatch(synchroniseNow()),
  );
  const { uid, status, email, phone, workload, createdAt } = membership;

  return (
    <>
      <Card>
        <MembershipRow membership={membership} />
        <Divider />
        {workload ? (
          <>
            <InfoRow icon={Mail} label={t('fields.email')} value={email} />
            {phone ? (
              <ActionRow
                icon={Smartphone}
                label={t('fields.phone')}
                value={phone}
                action={{
                  icon: Phone,
                  label: t('member.call', {
                    name: getMembershipName(membership),
                  }),
                  onPress: () => openDialer(phone),
                }}
              />
            ) : null}
            <LastSyncRow lastSyncAt={workload.lastSyncAt} />
          </>
        ) : (
          <InfoRow
            icon={Mail}
            label={t('member.invitedOn')}
            value={formatFullDateTime(createdAt)}
          />
        )}
      </Card>
      {status === 'deactivated' && uid && workload?.upcomingVisitCount ? (
        <Notice
          tone="warning"
          message={t('deactivation.uncoveredVisits')}
          action={{
            label: t('deactivation.reassign', {
              count: workload.upcomingVisitCount,
            }),
            onPress: () =>
              navigation.navigate('BulkVisitChange', {
                caregiverUid: uid,
                name: getMembershipName(membership),
                isOpenEnded: true,
              }),
          }}
        />
      ) : null}
      {status === 'deactivated' && workload && (
        <OpenChartSection
          title={t('deactivation.openCharts')}
          workload={workload}
        />
      )}
      <RoleSection
        value={membership.role}
        onChange={role => changeRole({ role })}
      />
      {isOwnMembership && (
        <Typography variant="caption">{t('member.ownMembership')}</Typography>
      )}
    </>
  );
}
