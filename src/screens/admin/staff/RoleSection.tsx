import { useTranslation } from 'react-i18next';
import { OptionRow } from '../../../components/OptionRow';
import { Section } from '../../../components/Section';
import type { Role } from '../../../types/api';
import { useRoleOptions } from './useRoleOptions';

interface RoleSectionProps {
  value: Role;
  onChange(role: Role): void;
}

export function RoleSection({ value, onChange }: RoleSectionProps) {
  const { t } = useTranslation('organisation');
  const options = useRoleOptions();
  return (
    <Section title={t('fields.role')}>
      {options.map(option => (
        <OptionRow
          key={option.value}
          label={option.label}
          detail={option.detail}
          isSelected={option.value === value}
          onPress={() => option.value !== value && onChange(option.value)}
        />
      ))}
    </Section>
  );
}
