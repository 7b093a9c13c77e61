import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { StatusChip } from '../../../components/StatusChip';
import { Typography } from '../../../components/Typography';
import { getEffectiveTime } from '../../../domain/operations';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';
import type { UnsentEntry } from '../../../store/sync/queueSelectors';
import {
  discardFailedEntry,
  isDiscardable,
} from '../../../store/sync/syncThunks';
import { spacing } from '../../../theme/tokens';

interface UnsentEntryRowProps {
  entry: UnsentEntry;
  /** Hides names and care details, which belong to that organisation. */
  isOtherOrganisation: boolean;
}

export function UnsentEntryRow({
  entry,
  isOtherOrganisation,
}: UnsentEntryRowProps) {
  const { operation, failure } = entry;
  const { t } = useTranslation(['sync', 'common']);
  const dispatch = useAppDispatch();
  const { dialogs } = useServices();
  const { formatDateTime } = useDateFormat();
  const { getErrorMessage } = useErrorMessage();
  const savedAt =
    operation.kind === 'form_submission' || operation.kind === 'photo_upload'
      ? operation.createdAtMs
      : getEffectiveTime(operation.body);

  function getLabel(): string {
    switch (operation.kind) {
      case 'clock_event':
        return t(`items.${operation.body.type}`);
      case 'signature':
        return t(`items.${operation.body.signer}_signature`);
      case 'task_result':
        return isOtherOrganisation
          ? t('items.task_result')
          : `${t(`common:taskCodes.${operation.taskCode}`)}: ${t(`common:taskResults.${operation.body.result}`)}`;
      case 'task_completion':
      case 'form_submission':
        return isOtherOrganisation
          ? t('items.otherOrganisation')
          : operation.subject;
      default:
        return t(`items.${operation.kind}`);
    }
  }

  const [confirmDiscard] = useAsyncAction(async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message', { item: getLabel() }),
      confirmLabel: t('discard.action'),
      cancelLabel: t('common:actions.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(discardFailedEntry(entry));
    }
  });

  return (
    <>
      <View accessible style={styles.row}>
        <View style={styles.text}>
          <Typography variant="bodyStrong">{getLabel()}</Typography>
          <Typography variant="caption">{formatDateTime(savedAt)}</Typography>
        </View>
        <StatusChip
          label={t(failure ? 'chip.failed' : 'status.waiting')}
          tone={failure ? 'error' : 'neutral'}
        />
      </View>
      {failure && operation.kind === 'note' && !isOtherOrganisation && (
        <Typography>{operation.body.text}</Typography>
      )}
      {failure && (
        <Notice
          tone="error"
          message={t('status.failureCause', {
            cause: getErrorMessage(failure),
          })}
          action={
            isDiscardable(entry)
              ? { label: t('discard.action'), onPress: confirmDiscard }
              : undefined
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  text: { flexGrow: 1, flexBasis: '55%' },
});
