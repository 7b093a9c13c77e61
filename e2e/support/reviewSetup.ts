/** Puts visits into the states that managers review, through the API. */
import {
  formatTimeFromNow,
  type TestAgency,
} from '../../dev/testing/TestAgency';
import type { Schemas } from '../../src/types/api';

/** Creates a one-hour visit that started `hoursAgo` hours ago for a new patient, and clocks in. */
export async function startPastVisit(
  agency: TestAgency,
  hoursAgo: number,
  patientFields: Partial<Schemas['CreatePatientRequest']> = {},
  clockInFields: Partial<Schemas['EvvEventRequest']> = {},
) {
  const scheduledStart = formatTimeFromNow(-60 * hoursAgo);
  const visit = await agency.createVisit({
    patientId: (await agency.createPatient(patientFields)).id,
    scheduledStart,
    scheduledEnd: formatTimeFromNow(-60 * (hoursAgo - 1)),
  });
  return agency.sendClockEvent(visit, 'clock_in', {
    deviceTime: scheduledStart,
    ...clockInFields,
  });
}

export async function submitPastVisit(
  ...parameters: Parameters<typeof startPastVisit>
) {
  const [agency] = parameters;
  const visit = await startPastVisit(...parameters);
  return agency.submitVisit(visit, visit.scheduledEnd);
}
