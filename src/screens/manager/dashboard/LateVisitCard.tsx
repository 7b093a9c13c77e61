import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Typography } from '../../../components/Typography';
import { useExternalApps } from '../../../hooks/useExternalApps';
import type { DashboardVisit } from '../../../store/api/dashboardApi';
import { DashboardVisitCard } from './DashboardVisitCard';
import { DurationChip } from './DurationChip';

export function LateVisitCard({ visit }: { visit: DashboardVisit }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const { openDialer } = useExternalApps();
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
          <Button
            icon={Phone}
            label={t('call')}
            accessibilityLabel={t('callLabel', { name: visit.caregiverName })}
            onPress={() => openDialer(caregiverPhone)}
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
