import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useDateFormat } from '../../../hooks/useDateFormat';
import type { ChartReview } from '../../../store/api/qaApi';
import { useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../../store/session/sessionSlice';

/** The banners above a chart: its decision, and what the reviewer must know before deciding. */
export function ReviewNotices({ review }: { review: ChartReview }) {
  const { t } = useTranslation('qa');
  const { formatDateTime } = useDateFormat();
  const { visit, submissions, decisions } = review;
  const isOwnChart = useAppSelector(selectUser)?.uid === visit.caregiverUid;
  const approval = decisions.find(({ outcome }) => outcome === 'approved');
  const hasUrgentNote = visit.notes.some(
    ({ type, isEnteredInError }) =>
      !isEnteredInError && (type === 'fall' || type === 'incident'),
  );

  return (
    <>
      {approval && (
        <Notice
          tone="success"
          message={t(
            approval.isOwnChart ? 'notices.approvedOwn' : 'notices.approved',
            {
              name: approval.reviewerName,
              time: formatDateTime(approval.createdAt),
            },
          )}
        />
      )}
      {visit.status === 'returned' && (
        <Notice
          message={t('notices.returned', { name: visit.caregiverName })}
        />
      )}
      {hasUrgentNote && (
        <Notice tone="error" message={t('notices.urgentNote')} />
      )}
      {submissions[submissions.length - 1]?.isIncomplete && (
        <Notice
          tone="warning"
          title={t('flags.incomplete')}
          message={t('notices.incomplete')}
        />
      )}
      {isOwnChart && visit.status === 'submitted' && (
        <Notice message={t('notices.ownChart')} />
      )}
    </>
  );
}
