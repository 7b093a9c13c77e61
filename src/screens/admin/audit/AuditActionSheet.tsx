import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { FilterChips } from '../../../components/FilterChips';
import { OptionRow } from '../../../components/OptionRow';
import { ScrollContent } from '../../../components/ScrollContent';
import {
  AUDIT_CATEGORIES,
  getAuditCategory,
  listAuditActions,
} from '../../../domain/auditCategories';
import type { AuditAction } from '../../../domain/auditFilter';

interface AuditActionSheetProps {
  value: AuditAction | undefined;
  onSelect(action: AuditAction): void;
  onClose(): void;
}

export function AuditActionSheet({
  value,
  onSelect,
  onClose,
}: AuditActionSheetProps) {
  const { t } = useTranslation('audit');
  const [category, setCategory] = useState(
    value ? getAuditCategory(value) : AUDIT_CATEGORIES[0],
  );

  return (
    <BottomSheet title={t('filters.action')} onClose={onClose} hasList>
      <ScrollContent>
        <FilterChips
          options={AUDIT_CATEGORIES.map(name => ({
            value: name,
            label: t(`categories.${name}`),
          }))}
          value={category}
          onChange={setCategory}
        />
        {listAuditActions(category).map(action => (
          <OptionRow
            key={action}
            label={t(`actions.${action}.label`)}
            isSelected={action === value}
            onPress={() => {
              onSelect(action);
              onClose();
            }}
          />
        ))}
      </ScrollContent>
    </BottomSheet>
  );
}
