import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FormSection } from '../../../components/form/FormSection';
import { ListRow } from '../../../components/ListRow';
import { QueryStatus } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useServiceName } from '../../../hooks/useServiceName';
import {
  type ServiceType,
  useListServiceTypesQuery,
} from '../../../store/api/serviceTypesApi';
import { ServiceTypeSheet } from './ServiceTypeSheet';

export function ServiceTypeListScreen() {
  const { t } = useTranslation('organisation');
  const getServiceName = useServiceName();
  const query = useListServiceTypesQuery();
  const [sheet, setSheet] = useState<{ serviceType?: ServiceType }>();
  const serviceTypes = query.currentData?.items ?? [];
  const sections = [
    {
      title: t('serviceTypes.active'),
      items: serviceTypes.filter(({ isActive }) => isActive),
    },
    {
      title: t('serviceTypes.retired'),
      items: serviceTypes.filter(({ isActive }) => !isActive),
    },
  ].filter(({ items }) => items.length > 0);

  function describeBilling({
    procedureCode,
    modifiers,
    unitRounding,
  }: ServiceType): string {
    return `${[procedureCode, ...modifiers].join(' ')} · ${t(`unitRounding.${unitRounding}.label`)}`;
  }

  return (
    <Screen
      title={t('serviceTypes.title')}
      subtitle={t('serviceTypes.subtitle')}
      onRefresh={query.refetch}
      actionBar={
        <Button
          icon={Plus}
          label={t('serviceTypes.add')}
          onPress={() => setSheet({})}
        />
      }
    >
      <QueryStatus query={query} />
      {sections.map(({ title, items }) => (
        <FormSection key={title} title={title}>
          {items.map(serviceType => (
            <ListRow
              key={serviceType.id}
              title={getServiceName(serviceType.name)}
              detail={describeBilling(serviceType)}
              onPress={() => setSheet({ serviceType })}
            />
          ))}
        </FormSection>
      ))}
      {sheet && (
        <ServiceTypeSheet
          serviceType={sheet.serviceType}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
}
