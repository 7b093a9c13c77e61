import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { PersonRow } from '../../../components/PersonRow';
import { StatusChip } from '../../../components/StatusChip';
import { colours } from '../../../theme/tokens';
import type { Organisation } from '../../../types/api';

interface OrganisationCardProps {
  organisation: Organisation;
  isOpening: boolean;
  onPress(): void;
}

export function OrganisationCard({
  organisation,
  isCurrent,
  isOpening,
  onPress,
}: OrganisationCardProps & { isCurrent: boolean }) {
  const { t } = useTranslation(['organisation', 'common']);
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.identity}>
        <PersonRow
          name={organisation.name}
          detail={t(`common:roles.${organisation.role}`)}
          chip={
            isCurrent && (
              <StatusChip
                tone="success"
                icon={Check}
                label={t('picker.current')}
              />
            )
          }
        />
      </View>
      {isOpening ? (
        <ActivityIndicator
          aria-label={t('common:loading')}
          color={colours.primary}
        />
      ) : (
        <Icon source={ChevronRight} />
      )}
    </Card>
  );
}

export function InvitationCard({
  organisation,
  isOpening,
  onPress,
}: OrganisationCardProps) {
  const { t } = useTranslation(['organisation', 'common']);
  return (
    <Card>
      <PersonRow
        name={organisation.name}
        detail={t(`common:roles.${organisation.role}`)}
        chip={<StatusChip tone="info" label={t('picker.invitation')} />}
      />
      <Button
        label={t('picker.accept')}
        accessibilityLabel={`${t('picker.accept')}: ${organisation.name}`}
        isLoading={isOpening}
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  identity: { flex: 1 },
});
