import { StackActions, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useWriteFeedback } from '../../../hooks/useWriteFeedback';
import { useServices } from '../../../services/ServicesContext';
import {
  type ChartReview,
  useApproveChartMutation,
  useReturnChartMutation,
} from '../../../store/api/qaApi';
import { ReturnSheet } from './ReturnSheet';

/** Return and Approve. Either one opens the next chart in the queue. */
export function DecisionButtons({
  review: { visit, nextVisitId },
}: {
  review: ChartReview;
}) {
  const { t } = useTranslation(['qa', 'common']);
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const showWriteResult = useWriteFeedback();
  const [approveChart] = useApproveChartMutation();
  const [returnChart] = useReturnChartMutation();
  const [isReturnSheetOpen, setIsReturnSheetOpen] = useState(false);
  const {
    id: visitId,
    patientName: name,
    submissionCount: submissionNumber,
  } = visit;

  function finishReview(
    result: { isQueued: boolean },
    savedText: string,
  ): void {
    showWriteResult(result, savedText);
    if (!navigation.isFocused()) {
      return;
    }
    if (nextVisitId && !result.isQueued) {
      navigation.dispatch(
        StackActions.replace('QaReview', { visitId: nextVisitId }),
      );
    } else {
      navigation.goBack();
    }
  }

  const [confirmApproval, isApproving] = useAsyncAction(async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('approval.title', { name }),
      message: t('approval.message'),
      confirmLabel: t('review.approve'),
      cancelLabel: t('common:actions.cancel'),
    });
    if (isConfirmed) {
      const result = await approveChart({
        visitId,
        body: { submissionNumber },
        description: t('approval.description', { name }),
      }).unwrap();
      finishReview(result, t('approval.saved'));
    }
  });

  async function submitReturn({ comment }: { comment: string }): Promise<void> {
    const result = await returnChart({
      visitId,
      body: { comment, submissionNumber },
      description: t('return.description', { name }),
    }).unwrap();
    finishReview(result, t('return.saved'));
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Undo2}
          label={t('review.return')}
          isDisabled={isApproving}
          onPress={() => setIsReturnSheetOpen(true)}
        />
        <Button
          icon={Check}
          label={t('review.approve')}
          isLoading={isApproving}
          onPress={confirmApproval}
        />
      </ButtonRow>
      {isReturnSheetOpen && (
        <ReturnSheet
          visit={visit}
          onSubmit={submitReturn}
          onClose={() => setIsReturnSheetOpen(false)}
        />
      )}
    </>
  );
}
