import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Notice } from '../../../components/Notice';
import { QueryStatus } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { useGetReferralQuery } from '../../../store/api/referralsApi';
import type { ScreenProps } from '../../../types/routes';
import { DeclineReferralSheet } from './DeclineReferralSheet';
import { MatchingPatients } from './MatchingPatients';
import { ReferralCards } from './ReferralCards';
import { useReferralAcceptance } from './useReferralAcceptance';

export function ReferralDetailScreen({
  route,
  navigation,
}: ScreenProps<'ReferralDetail'>) {
  const { t } = useTranslation('referrals');
  const query = useGetReferralQuery(route.params.referralId);
  const [acceptReferral, isAccepting] = useReferralAcceptance();
  const [isDeclineSheetOpen, setIsDeclineSheetOpen] = useState(false);
  const referral = query.currentData;
  const patientId = referral?.patientId;

  const decisionButtons = referral?.status === 'new' && (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('decline.action')}
        isDisabled={isAccepting}
        onPress={() => setIsDeclineSheetOpen(true)}
      />
      <Button
        label={t('accept.action')}
        isLoading={isAccepting}
        onPress={() => acceptReferral(referral)}
      />
    </ButtonRow>
  );
  const scheduleButton = patientId && (
    <Button
      icon={CalendarPlus}
      label={t('detail.scheduleVisit')}
      onPress={() => navigation.navigate('VisitForm', { patientId })}
    />
  );

  return (
    <Screen
      title={t('detail.title')}
      onRefresh={query.refetch}
      actionBar={decisionButtons || scheduleButton}
    >
      <QueryStatus query={query} />
      {patientId ? (
        <Notice
          tone="success"
          title={t('detail.acceptedTitle')}
          message={t('detail.acceptedMessage')}
          action={{
            label: t('detail.openProfile'),
            onPress: () => navigation.navigate('PatientProfile', { patientId }),
          }}
        />
      ) : null}
      {referral?.declineReason ? (
        <Notice
          tone="neutral"
          title={t('detail.declinedTitle')}
          message={referral.declineReason}
        />
      ) : null}
      {referral && (
        <>
          {referral.matchingPatients.length > 0 ? (
            <>
              <MatchingPatients
                referral={referral}
                isDisabled={isAccepting}
                onLink={matchId => acceptReferral(referral, matchId)}
              />
              <Section title={t('duplicate.referralSection')}>
                <ReferralCards referral={referral} />
              </Section>
            </>
          ) : (
            <ReferralCards referral={referral} />
          )}
          {isDeclineSheetOpen && (
            <DeclineReferralSheet
              referral={referral}
              onClose={() => setIsDeclineSheetOpen(false)}
            />
          )}
        </>
      )}
    </Screen>
  );
}
