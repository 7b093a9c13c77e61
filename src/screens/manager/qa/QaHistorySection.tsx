import CircleCheck from 'lucide-react-native/icons/circle-check';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { InfoRow } from '../../../components/InfoRow';
import { Section } from '../../../components/Section';
import { useDateFormat } from '../../../hooks/useDateFormat';
import type { ChartReview } from '../../../store/api/qaApi';

export function QaHistorySection({ review }: { review: ChartReview }) {
  const { t } = useTranslation('qa');
  const { formatDateTime } = useDateFormat();
  return (
    <Section title={t('history.title')}>
      <Card>
        {review.submissions.map(
          ({ number, isIncomplete, submittedAt, submittedByName }) => {
            const decision = review.decisions.find(
              ({ submissionNumber }) => submissionNumber === number,
            );
            return (
              <Fragment key={number}>
                <InfoRow
                  icon={Send}
                  label={formatDateTime(submittedAt)}
                  value={t(
                    isIncomplete
                      ? 'history.submittedIncomplete'
                      : 'history.submitted',
                    {
                      name: submittedByName,
                    },
                  )}
                />
                {decision && (
                  <InfoRow
                    icon={decision.outcome === 'approved' ? CircleCheck : Undo2}
                    label={formatDateTime(decision.createdAt)}
                    value={t(`history.${decision.outcome}`, {
                      name: decision.isOwnChart
                        ? t('history.ownChart', { name: decision.reviewerName })
                        : decision.reviewerName,
                    })}
                  />
                )}
              </Fragment>
            );
          },
        )}
      </Card>
    </Section>
  );
}
