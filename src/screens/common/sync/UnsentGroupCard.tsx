import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { Typography } from '../../../components/Typography';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectOrganisation } from '../../../store/session/sessionSlice';
import type { UnsentEntry } from '../../../store/sync/queueSelectors';
import { retryFailedGroup } from '../../../store/sync/syncThunks';
import { UnsentEntryRow } from './UnsentEntryRow';

export function hasFailedEntry(entries: UnsentEntry[]): boolean {
  return entries.some(entry => entry.failure);
}

interface UnsentGroupCardProps {
  groupKey: string;
  entries: UnsentEntry[];
}

/** The unsent work of one visit, or all unsent task completions, or all unsent forms. */
export function UnsentGroupCard({ groupKey, entries }: UnsentGroupCardProps) {
  const { t } = useTranslation(['sync', 'common']);
  const dispatch = useAppDispatch();
  const orgId = useAppSelector(selectOrganisation)?.id;
  const [retryGroup, isRetrying] = useAsyncAction(() =>
    dispatch(retryFailedGroup(groupKey)),
  );

  function getTitle({ operation }: UnsentEntry): string {
    if (!('visitId' in operation)) {
      return t(`groups.${operation.kind}`);
    }
    if (operation.orgId === orgId) {
      return operation.subject;
    }
    return t(orgId ? 'groups.otherOrganisation' : 'groups.visit');
  }

  return (
    <Card>
      <Typography role="heading" variant="heading">
        {entries[0] && getTitle(entries[0])}
      </Typography>
      {entries.map(entry => (
        <Fragment key={entry.operation.id}>
          <Divider />
          <UnsentEntryRow
            entry={entry}
            isOtherOrganisation={entry.operation.orgId !== orgId}
          />
        </Fragment>
      ))}
      {hasFailedEntry(entries) && (
        <>
          <Typography variant="caption">{t('status.failedAdvice')}</Typography>
          <Button
            variant="secondary"
            label={t('common:actions.retry')}
            isLoading={isRetrying}
            onPress={retryGroup}
          />
        </>
      )}
    </Card>
  );
}
