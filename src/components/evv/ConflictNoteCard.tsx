import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  describeClinicalContent,
  getClinicalState,
} from '../../domain/clinicalRecords';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { Note } from '../../types/api';
import { Card, Divider } from '../Card';
import { SignatureView } from '../chart/SignatureView';
import { InfoRow } from '../InfoRow';
import { Notice } from '../Notice';
import { PhotoThumbnails } from '../photos/PhotoThumbnails';

interface ConflictNoteCardProps {
  note: Note;
  uploadedPhotoIds: string[];
  /** Actions under the operations. */
  children?: ReactNode;
}

/** Lists every operation of one caregiver that the server stored instead of applying. */
export function ConflictNoteCard({
  note,
  uploadedPhotoIds,
  children,
}: ConflictNoteCardProps) {
  const { t } = useTranslation('exceptions');
  const { getCodeMessage } = useErrorMessage();
  const errorCode = note.refusedOperations[0]?.errorCode ?? 'record_changed';
  return (
    <Card>
      <Notice
        tone="warning"
        title={t('conflict.title', { name: note.authorName })}
        message={getCodeMessage(errorCode, null, t('conflict.defaultCause'))}
      />
      {note.refusedOperations.map(operation => (
        <RefusedOperationRow
          key={operation.id}
          operation={operation}
          note={note}
          uploadedPhotoIds={uploadedPhotoIds}
        />
      ))}
      {children ? <Divider /> : null}
      {children}
    </Card>
  );
}

function joinLines(...lines: (string | false | null | undefined)[]): string {
  return lines.filter(Boolean).join('\n');
}

function RefusedOperationRow({
  operation,
  note,
  uploadedPhotoIds,
}: ConflictNoteCardProps & { operation: Note['refusedOperations'][number] }) {
  const { t } = useTranslation(['exceptions', 'common', 'clinical']);
  const { formatDateTime, formatTime } = useDateFormat();
  const dateTime = formatDateTime(operation.effectiveTime);

  switch (operation.kind) {
    case 'clock_event': {
      const reason = operation.body.locationMissingReason;
      return (
        <InfoRow
          label={t(`eventTypes.${operation.body.type}`)}
          value={joinLines(dateTime, reason && t('noLocation', { reason }))}
        />
      );
    }
    case 'task_result':
      return (
        <InfoRow
          label={t(`common:taskCodes.${operation.target}`)}
          value={joinLines(
            t(`common:taskResults.${operation.body.result}`),
            operation.body.note,
          )}
        />
      );
    case 'note':
      return (
        <>
          <InfoRow
            label={`${t(`common:noteTypes.${operation.body.type}`)} · ${formatTime(operation.effectiveTime)}`}
            value={operation.body.text}
          />
          <PhotoThumbnails
            visitId={note.visitId}
            photoIds={operation.body.photoIds ?? []}
            uploadedPhotoIds={uploadedPhotoIds}
          />
        </>
      );
    case 'signature': {
      const { signer, svgPath = null, unableReason = null } = operation.body;
      return (
        <SignatureView
          signature={{
            signer,
            svgPath,
            unableReason,
            signedAt: operation.effectiveTime,
          }}
          signerName={
            signer === 'staff' ? note.authorName : t('conflict.patient')
          }
        />
      );
    }
    case 'diagnosis':
    case 'medication': {
      const content = {
        status: 'active' as const,
        isEnteredInError: false,
        ...operation.body,
      };
      const { title, detail } = describeClinicalContent(content);
      return (
        <InfoRow
          label={t(`conflict.${operation.kind}`)}
          value={joinLines(
            title,
            detail,
            t(`clinical:states.${getClinicalState(content)}`),
          )}
        />
      );
    }
    case 'note_retraction':
    case 'resubmission':
      return (
        <InfoRow label={t(`conflict.${operation.kind}`)} value={dateTime} />
      );
  }
}
