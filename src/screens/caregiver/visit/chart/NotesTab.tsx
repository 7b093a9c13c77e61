import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button';
import { ButtonRow } from '../../../../components/ButtonRow';
import { Card } from '../../../../components/Card';
import { EmptyState } from '../../../../components/EmptyState';
import { StatusChip } from '../../../../components/StatusChip';
import { Typography } from '../../../../components/Typography';
import { hasNoteContent } from '../../../../domain/drafts';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { useNoteDraft } from '../../../../hooks/useNoteDraft';
import { useServices } from '../../../../services/ServicesContext';
import { useAppDispatch } from '../../../../store/hooks';
import { enqueueVisitOperation } from '../../../../store/sync/syncThunks';
import type { Visit } from '../../../../types/api';
import { VisitNoteList } from '../VisitNoteList';
import { ChartTab } from './ChartTab';
import { NoteSheet } from './NoteSheet';

export function NotesTab({ visit }: { visit: Visit }) {
  const { t } = useTranslation(['charting', 'common']);
  const dispatch = useAppDispatch();
  const { dialogs } = useServices();
  const { draft, confirmDiscard } = useNoteDraft(visit);
  const hasDraft = hasNoteContent(draft);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);

  const [retractNote] = useAsyncAction(async (noteId: string) => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('notes.retractTitle'),
      message: t('notes.retractMessage'),
      confirmLabel: t('notes.retract'),
      cancelLabel: t('common:actions.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(
        enqueueVisitOperation(visit, {
          kind: 'note_retraction',
          noteId,
          body: {},
        }),
      );
    }
  });

  return (
    <ChartTab visit={visit} section="notes">
      {hasDraft && !isSheetOpen ? (
        <Card>
          <StatusChip tone="warning" label={t('notes.draft')} />
          {draft.text.trim() ? (
            <Typography numberOfLines={3}>{draft.text.trim()}</Typography>
          ) : null}
          {draft.photoIds.length > 0 && (
            <Typography variant="caption">
              {t('notes.photoCount', { count: draft.photoIds.length })}
            </Typography>
          )}
          <ButtonRow>
            <Button
              variant="destructive"
              label={t('notes.discard')}
              onPress={confirmDiscard}
            />
            <Button label={t('notes.continue')} onPress={openSheet} />
          </ButtonRow>
        </Card>
      ) : (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('notes.add')}
          onPress={openSheet}
        />
      )}
      {visit.notes.length === 0 && !hasDraft && (
        <EmptyState
          icon={NotebookPen}
          title={t('notes.emptyTitle')}
          message={t('notes.emptyMessage')}
        />
      )}
      <VisitNoteList visit={visit} onRetract={retractNote} />
      {isSheetOpen && (
        <NoteSheet visit={visit} onClose={() => setIsSheetOpen(false)} />
      )}
    </ChartTab>
  );
}
