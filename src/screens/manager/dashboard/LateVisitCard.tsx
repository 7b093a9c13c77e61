import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Typography } from '../../../components/Typography';
import type { DashboardVisit } from '../../../store/api/dashboardApi';
import { CallCaregiverButton } from './CallCaregiverButton';
import { DashboardVisitCard } from './DashboardVisitCard';
import { DurationChip } from './DurationChip';

export function LateVisitCard({ visit }: { visit: DashboardVisit }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const { caregiverPhone } = visit;
  return (
    <DashboardVisitCard
      visit={visit}
      flags={[
        <DurationChip
          key="late"
          variant="lateBy"
          startTime={visit.scheduledStart}
        />,
      ]}
    >
      {!caregiverPhone && (
        <Typography variant="caption">{t('noPhone')}</Typography>
      )}
      <ButtonRow>
        {caregiverPhone && (
          <CallCaregiverButton
            label={t('call')}
            name={visit.caregiverName}
            phoneNumber={caregiverPhone}
          />
        )}
        <Button
          variant="secondary"
          label={t('reassign')}
          accessibilityLabel={t('reassignLabel', { name: visit.patientName })}
          onPress={() =>
            navigation.navigate('ReassignVisit', { visitId: visit.id })
          }
        />
      </ButtonRow>
    </DashboardVisitCard>
  );
}
