/** Loads the demo agencies with their upcoming visits, and without history. */
import { randomUUID } from 'node:crypto';
import diagnosisDescriptions from '../../src/domain/commonDiagnosisCodes.json';
import { formatInstant, MINUTE_MS } from '../../src/domain/time';
import type { Role, TaskCode, User } from '../../src/types/api';
import { DEMO_AGENCIES, DEMO_PASSWORD, DEMO_USERS } from '../demo/demoData';
import {
  activateMembership,
  addInvitation,
  addTenant,
  addUser,
  type Database,
  formatCurrentTime,
  type Tenant,
} from './database';
import { addAgencyTask } from './routes/agencyTasks';
import { addPatient } from './routes/patients';
import { addReferral } from './routes/referrals';
import { addVisit } from './routes/visits';

type DemoAgency = (typeof DEMO_AGENCIES)[number];
type DemoPatient = DemoAgency['patients'][number];

const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const MINUTES_PER_DAY = 24 * 60;

function formatTimeFromQuarterHour(minuteCount: number): string {
  const quarterHourMs =
    Math.floor(Date.now() / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
  return formatInstant(quarterHourMs + minuteCount * MINUTE_MS);
}

function getUser({ accounts }: Database, email: string): User {
  return accounts.find(({ user }) => user.email === email)!.user;
}

function loadPatient(
  tenant: Tenant,
  demo: DemoPatient,
  manager: User,
  caregiver: User,
): void {
  const patient = addPatient(tenant, demo.record);
  const buildClinicalFields = () => ({
    id: randomUUID(),
    patientId: patient.id,
    version: 1,
    status: 'active' as const,
    isEnteredInError: false,
    updatedBy: manager.uid,
    updatedByName: manager.displayName,
    updatedAt: formatCurrentTime(),
  });
  patient.medications = demo.medications.map(medication => ({
    ...buildClinicalFields(),
    ...medication,
  }));
  patient.diagnoses = Object.entries(diagnosisDescriptions)
    .filter(([code]) => demo.diagnosisCodes.includes(code))
    .map(([code, description]) => ({
      ...buildClinicalFields(),
      code,
      description,
    }));

  if (demo.currentVisit?.state === 'unstarted') {
    addVisit(tenant, {
      patientId: patient.id,
      caregiverUid: caregiver.uid,
      serviceTypeId: tenant.serviceTypes.find(
        type => type.procedureCode === demo.procedureCode,
      )!.id,
      taskCodes: demo.taskCodes as TaskCode[],
      scheduledStart: formatTimeFromQuarterHour(demo.currentVisit.startMinutes),
      scheduledEnd: formatTimeFromQuarterHour(demo.currentVisit.endMinutes),
    });
  }
}

function loadAgency(
  database: Database,
  demo: DemoAgency,
  timeZone: string,
): void {
  const tenant = addTenant(database, { name: demo.name, timeZone });
  tenant.organisation.officePhone = demo.officePhone;
  const addMember = (email: string, role: Role) =>
    activateMembership(
      addInvitation(tenant, email, role),
      getUser(database, email),
    );
  addMember(demo.admin, 'admin');
  addMember(demo.manager, 'manager');
  demo.caregivers.forEach(email => addMember(email, 'caregiver'));

  for (const patient of demo.patients) {
    loadPatient(
      tenant,
      patient,
      getUser(database, demo.manager),
      getUser(database, patient.series[0]!.caregiver),
    );
  }
  for (const { record } of demo.referrals) {
    addReferral(tenant, record);
  }
  for (const { title, assignee, dueDays } of demo.tasks) {
    addAgencyTask(tenant, {
      title,
      assigneeUid: getUser(database, assignee).uid,
      dueAt: formatTimeFromQuarterHour(dueDays * MINUTES_PER_DAY),
    });
  }
}

export function loadDemoData(
  database: Database,
  timeZone = 'America/New_York',
): void {
  DEMO_USERS.forEach(user => addUser(database, user, DEMO_PASSWORD));
  DEMO_AGENCIES.forEach(demo => loadAgency(database, demo, timeZone));
}
