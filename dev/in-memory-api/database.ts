/** The state of the in-memory API. Records are stored as the response bodies that return them. */
import { randomUUID } from 'node:crypto';
import type {
  AgencyTask,
  Organisation,
  Patient,
  Role,
  Schemas,
  User,
  Visit,
} from '../../src/types/api';

export type Membership = Schemas['MembershipResponse'];

export interface Tenant {
  organisation: Omit<Organisation, 'role' | 'status'>;
  memberships: Membership[];
  serviceTypes: Schemas['ServiceTypeResponse'][];
  patients: Patient[];
  referrals: (Schemas['ReferralResponse'] & Schemas['CreateReferralRequest'])[];
  visits: Visit[];
  photos: { id: string; content: ArrayBuffer }[];
  tasks: AgencyTask[];
  auditEntries: Schemas['AuditEntryResponse'][];
}

export interface Database {
  accounts: { user: User; password: string }[];
  sessions: Schemas['SessionResponse'][];
  tenants: Tenant[];
}

const SERVICE_NAMES_BY_CODE = {
  T1019: 'Personal care',
  S5125: 'Attendant care',
  S5130: 'Homemaker',
  S5135: 'Companion',
  S5150: 'Respite',
};

export function formatCurrentTime(): string {
  return new Date().toISOString();
}

export function normaliseEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function createDatabase(): Database {
  return { accounts: [], sessions: [], tenants: [] };
}

export function addUser(
  database: Database,
  { email, displayName }: Pick<User, 'email' | 'displayName'>,
  password: string,
): User {
  const user: User = {
    uid: randomUUID(),
    email,
    displayName,
    phone: null,
    language: 'en',
    isAlertEmailEnabled: false,
    createdAt: formatCurrentTime(),
  };
  database.accounts.push({ user, password });
  return user;
}

export function addTenant(
  database: Database,
  { name, timeZone }: Schemas['CreateOrganisationRequest'],
): Tenant {
  const tenant: Tenant = {
    organisation: {
      id: randomUUID(),
      name,
      timeZone,
      geofenceMeters: 150,
      officePhone: null,
      workweekStartWeekday: 7,
      overtimeThresholdHours: 40,
      createdAt: formatCurrentTime(),
    },
    serviceTypes: Object.entries(SERVICE_NAMES_BY_CODE).map(
      ([procedureCode, serviceName]) => ({
        id: randomUUID(),
        name: serviceName,
        procedureCode,
        modifiers: [],
        unitRounding: 'eight_minute_rule',
        isActive: true,
      }),
    ),
    memberships: [],
    patients: [],
    referrals: [],
    visits: [],
    photos: [],
    tasks: [],
    auditEntries: [],
  };
  database.tenants.push(tenant);
  return tenant;
}

export function addInvitation(
  tenant: Tenant,
  email: string,
  role: Role,
): Membership {
  const membership: Membership = {
    id: randomUUID(),
    orgId: tenant.organisation.id,
    uid: null,
    email: normaliseEmail(email),
    displayName: null,
    phone: null,
    role,
    status: 'invited',
    createdAt: formatCurrentTime(),
  };
  tenant.memberships.push(membership);
  return membership;
}

export function activateMembership(
  membership: Membership,
  user: Pick<User, 'uid' | 'displayName'>,
): void {
  membership.status = 'active';
  membership.uid = user.uid;
  membership.displayName = user.displayName;
}

export function findMembership(
  tenant: Tenant,
  user: User,
): Membership | undefined {
  return tenant.memberships.find(({ email }) => email === user.email);
}
