import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import type { VisitProps } from './types';

/** Renders nothing if no allergies are recorded. */
export function AllergyNotice({ patient }: Pick<VisitProps, 'patient'>) {
  const { t } = useTranslation('charting');
  return patient?.allergies ? (
    <Notice
      tone="error"
      icon={TriangleAlert}
      message={t('visit.allergies', { allergies: patient.allergies })}
    />
  ) : null;
}
