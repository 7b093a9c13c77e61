import Building from 'lucide-react-native/icons/building';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import IdCard from 'lucide-react-native/icons/id-card';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';
import { FormSection } from '../../../components/form/FormSection';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import type { ScreenProps } from '../../../types/routes';

const SECTIONS = [
  {
    name: 'identifiers',
    entries: [
      { name: 'agency', route: 'AgencyIdentifiers', icon: Building },
      { name: 'patients', route: 'PatientCoverageList', icon: HeartPulse },
      { name: 'workers', route: 'WorkerProfileList', icon: IdCard },
    ],
  },
  {
    name: 'stateCodes',
    entries: [
      { name: 'tasks', route: 'TaskStateCodes', icon: ListChecks },
      { name: 'reasons', route: 'ReasonCodeList', icon: Tags },
    ],
  },
] as const;

export function ExportSettingsScreen({
  navigation,
}: ScreenProps<'ExportSettings'>) {
  const { t } = useTranslation(['exportSettings', 'common']);
  return (
    <Screen title={t('common:menu.ExportSettings')} subtitle={t('subtitle')}>
      {SECTIONS.map(section => (
        <FormSection key={section.name} title={t(`sections.${section.name}`)}>
          {section.entries.map(({ name, route, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`${name}.title`)}
              detail={t(`${name}.detail`)}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </FormSection>
      ))}
    </Screen>
  );
}
