import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useReasonName } from '../../../components/evv/useReasonName';
import { FormSection } from '../../../components/form/FormSection';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { StatusChip } from '../../../components/StatusChip';
import {
  type ReasonCode,
  useListReasonCodesQuery,
} from '../../../store/api/reasonCodesApi';
import type { ScreenProps } from '../../../types/routes';

const CATEGORIES: ReasonCode['category'][] = ['edit', 'missed_visit'];

export function ReasonCodeListScreen({
  navigation,
}: ScreenProps<'ReasonCodeList'>) {
  const { t } = useTranslation('exportSettings');
  const getReasonName = useReasonName();
  const query = useListReasonCodesQuery();

  return (
    <Screen title={t('reasons.title')} onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ items }) =>
          CATEGORIES.map(category => (
            <FormSection
              key={category}
              title={t(`reasons.categories.${category}`)}
            >
              {items
                .filter(reason => reason.category === category)
                .map(reason => (
                  <ListRow
                    key={reason.id}
                    title={getReasonName(reason)}
                    detail={reason.isActive ? undefined : t('reasons.retired')}
                    accessory={<StateCodeChip reason={reason} />}
                    onPress={() =>
                      navigation.navigate('ReasonCodeForm', {
                        reasonCodeId: reason.id,
                      })
                    }
                  />
                ))}
              <Button
                variant="secondary"
                icon={Plus}
                label={t('reasons.add')}
                accessibilityLabel={`${t('reasons.add')}: ${t(`reasons.categories.${category}`)}`}
                onPress={() =>
                  navigation.navigate('ReasonCodeForm', { category })
                }
              />
            </FormSection>
          ))
        }
      </QueryView>
    </Screen>
  );
}

/** Missed visits are not exported, so only a reason for an edit needs a code. */
function StateCodeChip({ reason }: { reason: ReasonCode }) {
  const { t } = useTranslation('exportSettings');
  if (reason.stateCode) {
    return <StatusChip label={reason.stateCode} />;
  }
  return (
    reason.isActive &&
    reason.category === 'edit' && (
      <StatusChip tone="warning" label={t('reasons.noCode')} />
    )
  );
}
