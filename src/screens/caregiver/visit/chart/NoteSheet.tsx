import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { BottomSheet } from '../../../../components/BottomSheet';
import { Button } from '../../../../components/Button';
import { FilterChips } from '../../../../components/FilterChips';
import { TextField } from '../../../../components/form/TextField';
import { Notice } from '../../../../components/Notice';
import { PhotoAttachments } from '../../../../components/photos/PhotoAttachments';
import { Typography } from '../../../../components/Typography';
import {
  EMPTY_NOTE_DRAFT,
  getNoteDraftName,
  type NoteDraft,
} from '../../../../domain/drafts';
import { MAX_NOTE_LENGTH } from '../../../../domain/limits';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { useDraft } from '../../../../hooks/useDraft';
import { useAppDispatch } from '../../../../store/hooks';
import { enqueueVisitOperation } from '../../../../store/sync/syncThunks';
import type { Note, Visit } from '../../../../types/api';
import { useTextError } from '../useTextError';

const NOTE_TYPES: Note['type'][] = ['note', 'observation', 'fall', 'incident'];

interface NoteSheetProps {
  visit: Visit;
  /** Closing keeps the draft. */
  onClose(): void;
}

export function NoteSheet({ visit, onClose }: NoteSheetProps) {
  const { t } = useTranslation(['charting', 'common']);
  const dispatch = useAppDispatch();
  const [draft, setDraft, discardDraft] = useDraft(
    getNoteDraftName(visit.id),
    EMPTY_NOTE_DRAFT,
  );
  const updateDraft = (changes: Partial<NoteDraft>) =>
    setDraft(current => ({ ...current, ...changes }));
  const [wasSaveTapped, setWasSaveTapped] = useState(false);
  const text = draft.text.trim();
  const textError = useTextError(text, MAX_NOTE_LENGTH);

  const [saveNote, isSaving] = useAsyncAction(async () => {
    if (!text || textError) {
      setWasSaveTapped(true);
      return;
    }
    const body = { ...draft, id: createUuid(), text };
    await dispatch(enqueueVisitOperation(visit, { kind: 'note', body }));
    onClose();
    await discardDraft();
  });

  return (
    <BottomSheet
      title={t('notes.sheetTitle')}
      onClose={onClose}
      actionBar={
        <Button
          label={t('notes.save')}
          isLoading={isSaving}
          onPress={saveNote}
        />
      }
    >
      <Typography colour="secondaryText">{visit.patientName}</Typography>
      <FilterChips
        options={NOTE_TYPES.map(value => ({
          value,
          label: t(`common:noteTypes.${value}`),
        }))}
        value={draft.type}
        onChange={type => updateDraft({ type })}
      />
      {(draft.type === 'fall' || draft.type === 'incident') && (
        <Notice tone="warning" message={t('notes.urgentAdvice')} />
      )}
      <TextField
        multiline
        label={t('notes.text')}
        value={draft.text}
        errorMessage={
          wasSaveTapped && !text ? t('notes.textRequired') : textError
        }
        onChangeText={value => updateDraft({ text: value })}
      />
      <PhotoAttachments
        visit={visit}
        photoIds={draft.photoIds}
        onChange={photoIds => updateDraft({ photoIds })}
      />
    </BottomSheet>
  );
}
