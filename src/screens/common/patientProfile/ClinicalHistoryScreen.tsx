import FileClock from 'lucide-react-native/icons/file-clock';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '../../../components/Card';
import { ClinicalSummary } from '../../../components/clinical/ClinicalSummary';
import { ListScreen } from '../../../components/ListScreen';
import { PagedList } from '../../../components/PagedList';
import { Typography } from '../../../components/Typography';
import {
  type ClinicalContent,
  getClinicalState,
  listReplacedValues,
} from '../../../domain/clinicalRecords';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useListClinicalRevisionsInfiniteQuery } from '../../../store/api/clinicalRecordsApi';
import type { Schemas } from '../../../types/api';
import type { ScreenProps } from '../../../types/routes';

export function ClinicalHistoryScreen({
  route,
}: ScreenProps<'ClinicalHistory'>) {
  const { t } = useTranslation('clinical');
  const query = useListClinicalRevisionsInfiniteQuery(route.params.patientId);
  return (
    <ListScreen title={t('history.title')} subtitle={route.params.name}>
      <PagedList
        query={query}
        emptyState={{
          icon: FileClock,
          title: t('history.emptyTitle'),
          message: t('history.emptyMessage'),
        }}
        renderItem={revision => <RevisionCard revision={revision} />}
      />
    </ListScreen>
  );
}

function RevisionCard({
  revision,
}: {
  revision: Schemas['ClinicalRevisionResponse'];
}) {
  const { content, previousContent, updatedAt } = revision;
  const { t } = useTranslation('clinical');
  const { formatFullDateTime } = useDateFormat();
  const time = formatFullDateTime(updatedAt);

  function describeReplacedValues(previous: ClinicalContent): string {
    const previousState = getClinicalState(previous);
    const stateLabels =
      previousState === getClinicalState(content)
        ? []
        : [t(`states.${previousState}`)];
    return [...stateLabels, ...listReplacedValues(previous, content)].join(
      ' · ',
    );
  }

  const replacedValues =
    previousContent && describeReplacedValues(previousContent);
  return (
    <Card>
      <ClinicalSummary content={content}>
        {replacedValues ? (
          <Typography variant="label" colour="primary">
            {t('history.previous', { values: replacedValues })}
          </Typography>
        ) : null}
      </ClinicalSummary>
      <Divider />
      <Typography variant="caption">
        {t(previousContent ? 'history.changed' : 'history.added', {
          name: revision.updatedByName,
          time,
        })}
      </Typography>
    </Card>
  );
}
