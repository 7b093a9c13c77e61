import Building from 'lucide-react-native/icons/building';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../../components/ListScreen';
import { PagedList } from '../../../components/PagedList';
import { PersonCard } from '../../../components/PersonCard';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useListOrganisationsInfiniteQuery } from '../../../store/api/organisationsApi';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectOrganisation } from '../../../store/session/sessionSlice';
import { switchOrganisation } from '../../../store/session/sessionThunks';
import type { ScreenProps } from '../../../types/routes';

export function OrganisationPickerScreen({
  navigation,
}: ScreenProps<'OrganisationPicker'>) {
  const { t } = useTranslation(['organisation', 'common']);
  const dispatch = useAppDispatch();
  const currentOrgId = useAppSelector(selectOrganisation)?.id;
  const query = useListOrganisationsInfiniteQuery();
  const [openOrganisation] = useAsyncAction(async (orgId: string) =>
    orgId === currentOrgId
      ? navigation.goBack()
      : dispatch(switchOrganisation(orgId)),
  );

  return (
    <ListScreen title={t('picker.title')}>
      <PagedList
        query={query}
        emptyState={{
          icon: Building,
          title: t('picker.emptyTitle'),
          message: t('picker.emptyMessage'),
        }}
        renderItem={organisation => (
          <PersonCard
            name={organisation.name}
            detail={t(`common:roles.${organisation.role}`)}
            onPress={() => openOrganisation(organisation.id)}
          />
        )}
      />
    </ListScreen>
  );
}
