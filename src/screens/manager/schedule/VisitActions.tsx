import { useNavigation } from '@react-navigation/native';
import Contact from 'lucide-react-native/icons/contact';
import FileText from 'lucide-react-native/icons/file-text';
import ListPlus from 'lucide-react-native/icons/list-plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { OptionSheet } from '../../../components/OptionSheet';
import { Section } from '../../../components/Section';
import { isVisitUnstarted } from '../../../domain/chartRules';
import { useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../../store/session/sessionSlice';
import type { Visit, VisitStatus } from '../../../types/api';
import type { SeriesScope } from '../../../types/routes/schedule';
import { CancelVisitSheet } from './CancelVisitSheet';
import { useSeriesScopeOptions } from './useSeriesScopeOptions';

const WORKABLE_STATUSES: VisitStatus[] = [
  'scheduled',
  'in_progress',
  'returned',
];

/** The main actions for the visit's status. */
export function VisitActionBar({ visit }: { visit: Visit }) {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const isOwnVisit = useAppSelector(selectUser)?.uid === visit.caregiverUid;
  const canWork = isOwnVisit && WORKABLE_STATUSES.includes(visit.status);
  const variant = canWork ? 'secondary' : 'primary';
  const params = { visitId: visit.id };
  return (
    <ButtonRow>
      {isVisitUnstarted(visit) && (
        <Button
          variant="secondary"
          label={t('reassign.action')}
          onPress={() => navigation.navigate('ReassignVisit', params)}
        />
      )}
      {(isVisitUnstarted(visit) || visit.status === 'in_progress') && (
        <EditButton visit={visit} variant={variant} />
      )}
      {visit.submissionCount > 0 && (
        <Button
          variant={variant}
          label={t(
            visit.status === 'submitted'
              ? 'overview.reviewChart'
              : 'overview.openChart',
          )}
          onPress={() => navigation.navigate('QaReview', params)}
        />
      )}
      {visit.status === 'cancelled' && (
        <Button
          variant="secondary"
          label={t('overview.scheduleAnother')}
          onPress={() =>
            navigation.navigate('VisitForm', { patientId: visit.patientId })
          }
        />
      )}
      {canWork && (
        <Button
          label={t('overview.work')}
          onPress={() => navigation.navigate('VisitDetail', params)}
        />
      )}
    </ButtonRow>
  );
}

function EditButton({
  visit,
  variant,
}: {
  visit: Visit;
  variant: 'primary' | 'secondary';
}) {
  const { t } = useTranslation(['schedule', 'common']);
  const navigation = useNavigation();
  const scopeOptions = useSeriesScopeOptions();
  const [isChoosingScope, setIsChoosingScope] = useState(false);
  const hasScopeChoice =
    visit.seriesId !== null && visit.status === 'scheduled';
  const openForm = (scope: SeriesScope) =>
    navigation.navigate('VisitForm', { visitId: visit.id, scope });
  return (
    <>
      <Button
        variant={variant}
        label={t(
          visit.status === 'missed'
            ? 'overview.reschedule'
            : 'common:actions.edit',
        )}
        onPress={() =>
          hasScopeChoice ? setIsChoosingScope(true) : openForm('single')
        }
      />
      {isChoosingScope && (
        <OptionSheet
          title={t('scope.editTitle')}
          options={scopeOptions}
          value={undefined}
          onSelect={openForm}
          onClose={() => setIsChoosingScope(false)}
        />
      )}
    </>
  );
}

/** Links to the visit's related screens, and its cancellation. */
export function VisitActionList({ visit }: { visit: Visit }) {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const [isCancelling, setIsCancelling] = useState(false);
  const params = { visitId: visit.id };
  return (
    <Section title={t('overview.more')}>
      <Card>
        <ListRow
          icon={Contact}
          title={t('overview.patientProfile')}
          onPress={() =>
            navigation.navigate('PatientProfile', {
              patientId: visit.patientId,
            })
          }
        />
        <ListRow
          icon={ListPlus}
          title={t('overview.addTask')}
          onPress={() => navigation.navigate('TaskForm', params)}
        />
        <ListRow
          icon={ShieldCheck}
          title={t('overview.verification')}
          onPress={() => navigation.navigate('VisitVerification', params)}
        />
        {visit.submissionCount > 0 && (
          <ListRow
            icon={FileText}
            title={t('overview.exportPdf')}
            onPress={() => navigation.navigate('ChartExport', params)}
          />
        )}
      </Card>
      {isVisitUnstarted(visit) && (
        <Button
          variant="destructive"
          label={t('cancel.title')}
          onPress={() => setIsCancelling(true)}
        />
      )}
      {isCancelling && (
        <CancelVisitSheet
          visit={visit}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </Section>
  );
}
