import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat';
import { spacing, type Tone } from '../../theme/tokens';
import type { Note } from '../../types/api';
import { Card } from '../Card';
import { StatusChip } from '../StatusChip';
import { Typography } from '../Typography';

export const NOTE_TONES: Record<Note['type'], Tone> = {
  note: 'neutral',
  observation: 'info',
  incident: 'warning',
  fall: 'error',
};

interface NoteCardProps {
  note: Pick<Note, 'type' | 'text' | 'authorName' | 'createdAt'> & {
    isEnteredInError?: boolean;
  };
  /** Photos and actions, under the text. */
  children?: ReactNode;
}

export function NoteCard({ note, children }: NoteCardProps) {
  const { t } = useTranslation(['charting', 'common']);
  const { formatDateTime } = useDateFormat();
  return (
    <Card style={styles.card}>
      <View style={styles.chips}>
        <StatusChip
          label={t(`common:noteTypes.${note.type}`)}
          tone={note.isEnteredInError ? 'neutral' : NOTE_TONES[note.type]}
        />
        {note.isEnteredInError && (
          <StatusChip label={t('notes.enteredInError')} tone="warning" />
        )}
      </View>
      <Typography
        colour={note.isEnteredInError ? 'secondaryText' : 'text'}
        style={note.isEnteredInError && styles.struckThrough}
      >
        {note.text}
      </Typography>
      <Typography variant="caption">
        {note.authorName} · {formatDateTime(note.createdAt)}
      </Typography>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  struckThrough: { textDecorationLine: 'line-through' },
});
