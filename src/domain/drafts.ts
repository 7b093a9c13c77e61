import type { Schemas } from '../types/api';

export interface NoteDraft {
  type: Schemas['NoteType'];
  text: string;
  photoIds: string[];
}

export const EMPTY_NOTE_DRAFT: NoteDraft = {
  type: 'note',
  text: '',
  photoIds: [],
};

export function getNoteDraftName(visitId: string): string {
  return `note-${visitId}`;
}

export function hasNoteContent(draft: NoteDraft | undefined): boolean {
  return !!draft && (draft.text.trim() !== '' || draft.photoIds.length > 0);
}

export function hasNoteDraft(
  drafts: Record<string, unknown>,
  visitId: string,
): boolean {
  return hasNoteContent(
    drafts[getNoteDraftName(visitId)] as NoteDraft | undefined,
  );
}

/** A draft can have any shape, so this searches its JSON for the UUID `photoId`. */
export function hasPhotoReference(draft: unknown, photoId: string): boolean {
  return JSON.stringify(draft ?? null).includes(photoId);
}
