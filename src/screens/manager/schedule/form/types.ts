import type { UseFormReturn } from 'react-hook-form';
import type { VisitFormValues } from '../../../../domain/visitForm';

export interface VisitFieldsProps {
  form: UseFormReturn<VisitFormValues>;
}
