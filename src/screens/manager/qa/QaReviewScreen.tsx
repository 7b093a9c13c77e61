import FileDown from 'lucide-react-native/icons/file-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QaCommentList } from '../../../components/chart/QaCommentList';
import { VisitIdentityCard } from '../../../components/evv/VisitIdentityCard';
import { IconButton } from '../../../components/IconButton';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useGetChartReviewQuery } from '../../../store/api/qaApi';
import type { ScreenProps } from '../../../types/routes';
import { ChartChangesSection } from './ChartChangesSection';
import { ChartSections, type CommentableSection } from './ChartSections';
import { CommentSheet } from './CommentSheet';
import { DecisionButtons } from './DecisionButtons';
import { QaHistorySection } from './QaHistorySection';
import { ReviewNotices } from './ReviewNotices';

export function QaReviewScreen({ route, navigation }: ScreenProps<'QaReview'>) {
  const { t } = useTranslation(['qa', 'chartPdf']);
  const { visitId } = route.params;
  const query = useGetChartReviewQuery(visitId);
  const [commentSection, setCommentSection] = useState<CommentableSection>();
  const loadedReview = query.currentData;
  const isAwaitingDecision = loadedReview?.visit.status === 'submitted';

  return (
    <Screen
      title={t('review.title')}
      subtitle={loadedReview?.visit.patientName}
      headerAccessory={
        loadedReview && (
          <IconButton
            icon={FileDown}
            label={t('chartPdf:title')}
            onPress={() => navigation.navigate('ChartExport', { visitId })}
          />
        )
      }
      onRefresh={query.refetch}
      actionBar={
        isAwaitingDecision && <DecisionButtons review={loadedReview} />
      }
    >
      <QueryView query={query}>
        {review => (
          <>
            <ReviewNotices review={review} />
            <VisitIdentityCard visit={review.visit} showsExceptions />
            <QaCommentList
              comments={review.visit.qaComments}
              section="general"
            />
            {review.previousContent && (
              <ChartChangesSection
                previous={review.previousContent}
                current={review.content}
              />
            )}
            <ChartSections
              review={review}
              onComment={isAwaitingDecision ? setCommentSection : undefined}
            />
            <QaHistorySection review={review} />
            {commentSection && (
              <CommentSheet
                visit={review.visit}
                section={commentSection}
                onClose={() => setCommentSection(undefined)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
