import { useTranslation } from 'react-i18next';
import { QaCommentList } from '../../../../components/chart/QaCommentList';
import { Notice } from '../../../../components/Notice';
import {
  isReturnedForAddedTask,
  listCurrentComments,
} from '../../../../domain/chartRules';
import type { VisitProps } from '../types';
import { VisitPatientCard } from '../VisitPatientCard';
import {
  CareSection,
  RecentNotesSection,
  SignaturesSection,
  TimesSection,
} from '../VisitSections';
import { ChartTab } from './ChartTab';

export function OverviewTab({ visit, patient }: VisitProps) {
  const { t } = useTranslation('charting');
  return (
    <ChartTab visit={visit}>
      {visit.status === 'returned' && (
        <Notice
          title={t('chart.returnedTitle')}
          message={t(
            isReturnedForAddedTask(visit)
              ? 'chart.returnedForTask'
              : 'chart.returnedMessage',
          )}
        />
      )}
      <QaCommentList comments={listCurrentComments(visit)} section="general" />
      <VisitPatientCard visit={visit} patient={patient} />
      <CareSection patient={patient} />
      {visit.status === 'in_progress' && (
        <RecentNotesSection visit={visit} patient={patient} />
      )}
      <TimesSection visit={visit} />
      <SignaturesSection visit={visit} />
    </ChartTab>
  );
}
