import { QaCommentList } from '../../../../components/chart/QaCommentList';
import {
  ScrollContent,
  type ScrollContentProps,
} from '../../../../components/ScrollContent';
import { ConflictCards } from '../../../../components/sync/ConflictCards';
import { listCurrentComments } from '../../../../domain/chartRules';
import { useAppDispatch } from '../../../../store/hooks';
import { synchroniseNow } from '../../../../store/sync/syncThunks';
import type { Schemas, Visit } from '../../../../types/api';

interface ChartTabProps extends Pick<
  ScrollContentProps,
  'children' | 'scrollRef'
> {
  visit: Visit;
  /** The section whose comments are shown above `children`. */
  section?: Schemas['ChartSection'];
}

/** The scrolling content of one charting tab. */
export function ChartTab({
  visit,
  section,
  scrollRef,
  children,
}: ChartTabProps) {
  const dispatch = useAppDispatch();
  return (
    <ScrollContent
      scrollRef={scrollRef}
      onRefresh={() => dispatch(synchroniseNow())}
    >
      <ConflictCards visitId={visit.id} />
      {section && (
        <QaCommentList
          comments={listCurrentComments(visit)}
          section={section}
        />
      )}
      {children}
    </ScrollContent>
  );
}
