import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { PatientCard } from '../../../components/patients/PatientCard';
import { Typography } from '../../../components/Typography';
import type { Referral } from '../../../store/api/referralsApi';

interface MatchingPatientsProps {
  referral: Referral;
  isDisabled: boolean;
  onLink(patientId: string): void;
}

/** Warns about patients with the referral's name and birth date, and offers to link each of them. */
export function MatchingPatients({
  referral,
  isDisabled,
  onLink,
}: MatchingPatientsProps) {
  const { t } = useTranslation('referrals');
  const navigation = useNavigation();

  return (
    <>
      <Notice
        tone="warning"
        title={t('duplicate.title')}
        message={t('duplicate.message')}
      />
      {referral.matchingPatients.map(patient => (
        <PatientCard
          key={patient.id}
          patient={patient}
          onPress={() =>
            navigation.navigate('PatientProfile', { patientId: patient.id })
          }
        >
          {patient.address.toLowerCase() !== referral.address.toLowerCase() && (
            <Typography variant="caption" colour="warning">
              {t('duplicate.addressDiffers')}
            </Typography>
          )}
          <Button
            variant="secondary"
            icon={Link}
            label={t(`duplicate.link.${patient.status}`)}
            isDisabled={isDisabled}
            onPress={() => onLink(patient.id)}
          />
        </PatientCard>
      ))}
    </>
  );
}
