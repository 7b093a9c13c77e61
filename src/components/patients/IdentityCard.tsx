import Cake from 'lucide-react-native/icons/cake';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useExternalApps } from '../../hooks/useExternalApps';
import type { Patient } from '../../types/api';
import { Card, Divider } from '../Card';
import { InfoRow } from '../InfoRow';
import { PersonRow } from '../PersonRow';
import { ActionRow } from './ActionRow';
import { useBirthDateFormat } from './useBirthDateFormat';

interface IdentityCardProps {
  person: Pick<Patient, 'name' | 'dob' | 'address' | 'phone'>;
  chip: ReactNode;
  children?: ReactNode;
}

/** The demographics of a patient or a referral, with buttons for directions and a call. */
export function IdentityCard({
  person: { name, dob, address, phone },
  chip,
  children,
}: IdentityCardProps) {
  const { t } = useTranslation('patients');
  const { formatBirthDate } = useBirthDateFormat();
  const { openDialer, openDirections } = useExternalApps();
  return (
    <Card>
      <PersonRow name={name} chip={chip} />
      <Divider />
      <InfoRow
        icon={Cake}
        label={t('fields.dob')}
        value={formatBirthDate(dob)}
      />
      <ActionRow
        icon={MapPin}
        label={t('fields.address')}
        value={address}
        action={{
          icon: Navigation,
          label: t('directions'),
          onPress: () => openDirections(address),
        }}
      />
      {phone ? (
        <ActionRow
          icon={Smartphone}
          label={t('fields.phone')}
          value={phone}
          action={{
            icon: Phone,
            label: t('call', { name }),
            onPress: () => openDialer(phone),
          }}
        />
      ) : null}
      {children}
    </Card>
  );
}
