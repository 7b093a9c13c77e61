import UserSearch from 'lucide-react-native/icons/user-search';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ListScreen } from '../../../components/ListScreen';
import { PagedList } from '../../../components/PagedList';
import { PersonRow } from '../../../components/PersonRow';
import { StatusChip } from '../../../components/StatusChip';
import {
  type PatientCoverageSummary,
  useSearchPatientCoveragesInfiniteQuery,
} from '../../../store/api/exportSettingsApi';
import type { ScreenProps } from '../../../types/routes';
import { useRecordFilter } from './useRecordFilter';

export function PatientCoverageListScreen({
  navigation,
}: ScreenProps<'PatientCoverageList'>) {
  const { t } = useTranslation('exportSettings');
  const { filter, header } = useRecordFilter(t('patients.search'));
  const query = useSearchPatientCoveragesInfiniteQuery(filter);

  return (
    <ListScreen title={t('patients.title')}>
      <PagedList
        query={query}
        header={header}
        emptyState={{
          icon: UserSearch,
          title: t('patients.emptyTitle'),
          message: t('patients.emptyMessage'),
        }}
        renderItem={coverage => (
          <Card
            onPress={() =>
              navigation.navigate('PatientCoverage', { patientId: coverage.id })
            }
          >
            <CoverageRow coverage={coverage} />
          </Card>
        )}
      />
    </ListScreen>
  );
}

function CoverageRow({ coverage }: { coverage: PatientCoverageSummary }) {
  const { t } = useTranslation('exportSettings');
  const { name, hasMedicaidId, effectivePayerId, effectivePayerProgram } =
    coverage;
  if (coverage.isPrivatePay) {
    return <PersonRow name={name} detail={t('patients.privatePay')} />;
  }

  const hasPayer = effectivePayerId && effectivePayerProgram;
  const details = [
    coverage.status === 'discharged' && t('patients.discharged'),
    !hasMedicaidId && t('patients.noMedicaidId'),
    hasPayer
      ? `${effectivePayerId} / ${effectivePayerProgram}`
      : t('patients.noPayer'),
  ];
  return (
    <PersonRow
      name={name}
      detail={details.filter(Boolean).join('\n')}
      chip={
        !(hasMedicaidId && hasPayer) && (
          <StatusChip tone="warning" label={t('incomplete')} />
        )
      }
    />
  );
}
