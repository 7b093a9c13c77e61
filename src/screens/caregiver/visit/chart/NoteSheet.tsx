import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../../components/BottomSheet';
import { Button } from '../../../../components/Button';
import { NOTE_TONES } from '../../../../components/chart/NoteCard';
import { TextField } from '../../../../components/form/TextField';
import { Notice } from '../../../../components/Notice';
import { PhotoAttachments } from '../../../../components/photos/PhotoAttachments';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { useNoteDraft } from '../../../../hooks/useNoteDraft';
import type { Note, Visit } from '../../../../types/api';

const NOTE_TYPES: Note['type'][] = ['note', 'observation', 'fall', 'incident'];

interface NoteSheetProps {
  visit: Visit;
  /** Closing keeps the draft. */
  onClose(): void;
}

export function NoteSheet({ visit, onClose }: NoteSheetProps) {
  const { t } = useTranslation(['charting', 'common']);
  const { draft, textError, updateDraft, saveNote } = useNoteDraft(visit);
  const [wasSaveTapped, setWasSaveTapped] = useState(false);
  const text = draft.text.trim();

  const [submitNote, isSaving] = useAsyncAction(async () => {
    if (!text || textError) {
      setWasSaveTapped(true);
      return;
    }
    await saveNote(text, onClose);
  });

  return (
    <BottomSheet
      title={t('notes.sheetTitle')}
      subtitle={visit.patientName}
      onClose={onClose}
      actionBar={
        <Button
          label={t('notes.save')}
          isLoading={isSaving}
          onPress={submitNote}
        />
      }
    >
      <SegmentedControl
        label={t('notes.type')}
        segments={NOTE_TYPES.map(value => ({
          value,
          label: t(`common:noteTypes.${value}`),
          tone: NOTE_TONES[value],
        }))}
        value={draft.type}
        onSelect={type => updateDraft({ type })}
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
