import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ListScreen } from '../../../components/ListScreen';
import { PagedList } from '../../../components/PagedList';
import { VisitCard } from '../../../components/VisitCard';
import {
  listExceptionActions,
  listOpenCodes,
} from '../../../domain/exceptionActions';
import { useListExceptionVisitsInfiniteQuery } from '../../../store/api/adjustmentsApi';
import type { VisitSummary } from '../../../types/api';
import type { ScreenProps } from '../../../types/routes';
import { ExceptionActionButton } from './ExceptionActionButton';
import { ExceptionSummary } from './ExceptionSummary';

export function ExceptionListScreen({
  navigation,
}: ScreenProps<'ExceptionList'>) {
  const { t } = useTranslation(['exceptions', 'common']);
  const query = useListExceptionVisitsInfiniteQuery();

  function renderVisit(visit: VisitSummary) {
    const openCodes = listOpenCodes(visit);
    const [firstCode] = openCodes;
    return (
      <VisitCard
        visit={visit}
        showsDate
        flags={openCodes.map(code => (
          <ExceptionSummary key={code} code={code} />
        ))}

        onPress={() =>
          navigation.navigate('VisitVerification', { visitId: visit.id })
        }
      >
        {firstCode && (
          <ExceptionActionButton
            visit={visit}
            code={firstCode}
            action={listExceptionActions(visit, firstCode)[0]}
          />
        )}
      </VisitCard>
    );
  }

  return (
    <ListScreen
      title={t('common:menu.ExceptionList')}
      headerAccessory={
        <Button
          variant="link"
          icon={Plus}
          label={t('list.addPaperVisit')}
          onPress={() => navigation.navigate('PaperVisit')}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={renderVisit}
        emptyState={{
          icon: ShieldCheck,
          tone: 'success',
          title: t('list.emptyTitle'),
          message: t('list.emptyMessage'),
        }}
      />
    </ListScreen>
  );
}
