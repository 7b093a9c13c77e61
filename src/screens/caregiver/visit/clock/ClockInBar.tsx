import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components/Notice';
import type { Schemas, Visit } from '../../../../types/api';
import { CallOfficeButton } from '../CallOfficeButton';
import { ClockInButton } from './ClockInButton';
import { LocationTypeOption } from './LocationTypeOption';
import { useClockInWindow } from './useClockInWindow';

/** The action bar of a visit that has not started. */
export function ClockInBar({ visit }: { visit: Visit }) {
  const { t } = useTranslation('charting');
  const { windowState, opensAtMessage } = useClockInWindow(visit);
  const [locationType, setLocationType] =
    useState<Schemas['LocationType']>('home');

  if (windowState === 'too_late') {
    return (
      <>
        <Notice tone="warning" message={t('clock.closed')} />
        <CallOfficeButton />
      </>
    );
  }
  return (
    <>
      {windowState === 'open' ? (
        <LocationTypeOption value={locationType} onChange={setLocationType} />
      ) : (
        <Notice icon={Clock} message={opensAtMessage} />
      )}
      <ClockInButton
        visit={visit}
        locationType={locationType}
        isDisabled={windowState !== 'open'}
      />
    </>
  );
}
