import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { StyleSheet, View } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat';
import { colours, radii, spacing } from '../../theme/tokens';
import type { Schemas } from '../../types/api';
import { Icon } from '../Icon';
import { Typography } from '../Typography';

interface QaCommentListProps {
  comments: Schemas['QaCommentResponse'][];
  section: Schemas['ChartSection'];
}

/** Renders those of `comments` that are about `section`, or nothing. */
export function QaCommentList({ comments, section }: QaCommentListProps) {
  const { formatDateTime } = useDateFormat();
  return comments
    .filter(comment => comment.section === section)
    .map(comment => (
      <View key={comment.id} accessible style={styles.comment}>
        <Icon source={MessageSquareText} colour="warning" />
        <View style={styles.text}>
          <Typography>{comment.text}</Typography>
          <Typography variant="caption" colour="warning">
            {comment.authorName} · {formatDateTime(comment.createdAt)}
          </Typography>
        </View>
      </View>
    ));
}

const styles = StyleSheet.create({
  comment: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    backgroundColor: colours.warningTint,
    borderRadius: radii.input,
  },
  text: { flex: 1, gap: spacing.xs },
});
