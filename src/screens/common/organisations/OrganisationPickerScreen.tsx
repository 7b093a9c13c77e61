import Building from 'lucide-react-native/icons/building';
import LogOut from 'lucide-react-native/icons/log-out';
import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { convertToFailure, isConnectionFailure } from '../../../api/errors';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ListScreen } from '../../../components/ListScreen';
import { PagedList } from '../../../components/PagedList';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useSignOut } from '../../../hooks/useSignOut';
import { useListOrganisationsInfiniteQuery } from '../../../store/api/organisationsApi';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { acceptInvitation } from '../../../store/session/organisationThunks';
import {
  selectOrganisation,
  selectUser,
} from '../../../store/session/sessionSlice';
import { switchOrganisation } from '../../../store/session/sessionThunks';
import type { Organisation } from '../../../types/api';
import type { ScreenProps } from '../../../types/routes';
import { InvitationCard, OrganisationCard } from './OrganisationCards';

/** Live events belong to one organisation, so none announces an invitation. */
const INVITATION_POLLING_INTERVAL_MS = 15_000;

export function OrganisationPickerScreen({
  navigation,
}: ScreenProps<'OrganisationPicker'>) {
  const { t } = useTranslation(['organisation', 'common', 'account']);
  const { getErrorMessage } = useErrorMessage();
  const dispatch = useAppDispatch();
  const confirmSignOut = useSignOut();
  const email = useAppSelector(selectUser)?.email;
  const currentOrgId = useAppSelector(selectOrganisation)?.id;
  const query = useListOrganisationsInfiniteQuery(undefined, {
    pollingInterval: INVITATION_POLLING_INTERVAL_MS,
  });
  const [selectedOrgId, setSelectedOrgId] = useState<string>();
  const [errorMessage, setErrorMessage] = useState<string>();

  function describeFailure(error: unknown): string {
    const failure = convertToFailure(error);
    if (isConnectionFailure(failure)) {
      return t('picker.offline');
    }
    return failure.status === 403
      ? t('picker.accessEnded')
      : getErrorMessage(error);
  }

  const [openOrganisation, isOpening] = useAsyncAction(
    async ({ id, status }: Organisation) => {
      setSelectedOrgId(id);
      setErrorMessage(undefined);
      if (id === currentOrgId) {
        navigation.goBack();
      } else {
        await dispatch(
          status === 'invited' ? acceptInvitation(id) : switchOrganisation(id),
        );
      }
    },
    error => setErrorMessage(describeFailure(error)),
  );

  function renderOrganisation(organisation: Organisation) {
    const cardProps = {
      organisation,
      isOpening: isOpening && organisation.id === selectedOrgId,
      onPress: () => openOrganisation(organisation),
    };
    return organisation.status === 'invited' ? (
      <InvitationCard {...cardProps} />
    ) : (
      <OrganisationCard
        {...cardProps}
        isCurrent={organisation.id === currentOrgId}
      />
    );
  }

  return (
    <ListScreen
      title={t('picker.title')}
      subtitle={email}
      errorMessage={errorMessage}
      actionBar={
        <>
          <Button
            variant="secondary"
            icon={Plus}
            label={t('picker.create')}
            onPress={() => navigation.navigate('CreateOrganisation')}
          />
          {!currentOrgId && (
            <ButtonRow>
              <Button
                variant="link"
                icon={User}
                label={t('common:menu.MyProfile')}
                onPress={() => navigation.navigate('MyProfile')}
              />
              <Button
                variant="link"
                icon={LogOut}
                label={t('account:signOut.action')}
                onPress={confirmSignOut}
              />
            </ButtonRow>
          )}
        </>
      }
    >
      <PagedList
        query={query}
        renderItem={renderOrganisation}
        emptyState={{
          icon: Building,
          title: t('picker.emptyTitle'),
          message: t('picker.emptyMessage', { email }),
        }}
      />
    </ListScreen>
  );
}
