/** Builds users, an organisation, patients and visits on a real test server or the in-memory API. */
import createClient from 'openapi-fetch';
import type { TypedClient } from '../../src/api/apiClient';
import type { Patient, Role, Schemas, Visit } from '../../src/types/api';
import type { paths } from '../../src/types/api.generated';
import type { TestServer } from '../stack/testServer';
import {
  type ApiServer,
  insertMembership,
  insertUser,
  TEST_PASSWORD,
} from './testAccounts';

export { TEST_PASSWORD };

export const HOME_POSITION = { lat: 41.7637, lng: -72.6851 };
export const SIGNATURE_PATH =
  'M60 200 Q110 40 150 180 Q180 260 230 130 Q270 80 300 190 L520 150';

export interface TestUser {
  uid: string;
  email: string;
  displayName: string;
  /** Sends requests as this user, in the organisation of the agency that returned it. */
  api: TypedClient;
}

/** Returns the body of a setup request, which must have succeeded. */
export async function requireData<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (!response.ok) {
    throw new Error(
      `Setup request failed: url="${response.url}", status=${response.status}, body=${JSON.stringify(error)}`,
    );
  }
  return data as Data;
}

export function formatTimeFromNow(minuteCount: number): string {
  return new Date(Date.now() + minuteCount * 60_000).toISOString();
}

async function signInUser(
  { apiUrl }: ApiServer,
  email: string,
  orgId?: string,
): Promise<TestUser> {
  const { accessToken, user } = await requireData(
    createClient<paths>({ baseUrl: apiUrl }).POST('/auth/login', {
      body: { email, password: TEST_PASSWORD },
    }),
  );
  const headers = {
    Authorization: `Bearer ${accessToken}`,
    'X-Org-Id': orgId,
    'X-Device': 'Test setup',
  };
  return { ...user, api: createClient<paths>({ baseUrl: apiUrl, headers }) };
}

/** Creates a user with `TEST_PASSWORD` and no membership. */
export async function createTestUser(
  server: ApiServer,
  displayName: string,
): Promise<TestUser> {
  return signInUser(server, await insertUser(server, displayName));
}

export class TestAgency<Server extends ApiServer = TestServer> {
  admin!: TestUser;
  manager!: TestUser;
  caregiver!: TestUser;
  serviceTypeId!: string;

  private constructor(
    readonly server: Server,
    readonly id: string,
    readonly name: string,
  ) {}

  static async create<Server extends ApiServer>(
    server: Server,
    name = 'Maple Home Care',
    timeZone = 'America/New_York',
  ): Promise<TestAgency<Server>> {
    const founder = await createTestUser(server, 'Alice Moreau');
    const { id } = await requireData(
      founder.api.POST('/orgs', { body: { name, timeZone } }),
    );
    const agency = new TestAgency(server, id, name);
    agency.admin = await signInUser(server, founder.email, id);
    agency.manager = await agency.addMember('manager', 'Marcus Bell');
    agency.caregiver = await agency.addMember('caregiver', 'Carla Jiménez');
    agency.serviceTypeId = (
      await requireData(agency.admin.api.GET('/service-types'))
    ).items[0]!.id;
    return agency;
  }

  /** Adds an existing user, or a new one with the given display name. */
  async addMember(
    role: Role,
    userOrName: TestUser | string,
  ): Promise<TestUser> {
    const user =
      typeof userOrName === 'string'
        ? await createTestUser(this.server, userOrName)
        : userOrName;
    await insertMembership(this.server, this.id, user, role);
    return signInUser(this.server, user.email, this.id);
  }

  createPatient(
    fields: Partial<Schemas['CreatePatientRequest']> = {},
  ): Promise<Patient> {
    const name = {
      firstName: 'Eleanor',
      lastName: 'Whitfield',
      dob: '1938-01-01',
    };
    const address = {
      addressLine1: '12 Maple Street',
      city: 'Hartford',
      state: 'CT',
      postalCode: '06106',
      ...HOME_POSITION,
    };
    return requireData(
      this.manager.api.POST('/patients', {
        body: { ...name, ...address, ...fields },
      }),
    );
  }

  /** Creates a two-hour visit that starts in ten minutes. Without `patientId`, creates a patient. */
  async createVisit(
    fields: Partial<Schemas['CreateVisitRequest']> = {},
  ): Promise<Visit> {
    const body: Schemas['CreateVisitRequest'] = {
      patientId: fields.patientId ?? (await this.createPatient()).id,
      caregiverUid: this.caregiver.uid,
      serviceTypeId: this.serviceTypeId,
      scheduledStart: formatTimeFromNow(10),
      scheduledEnd: formatTimeFromNow(130),
      taskCodes: ['bathing', 'dressing', 'meal_preparation'],
      ...fields,
    };
    return requireData(this.manager.api.POST('/visits', { body }));
  }

  updateVisit(
    visit: Visit,
    changes: Omit<Schemas['UpdateVisitRequest'], 'version'>,
  ): Promise<Visit> {
    return requireData(
      this.manager.api.PATCH('/visits/{visit_id}', {
        params: { path: { visit_id: visit.id } },
        body: { ...changes, version: visit.version },
      }),
    );
  }

  getVisit(visitId: string): Promise<Visit> {
    return requireData(
      this.manager.api.GET('/visits/{visit_id}', {
        params: { path: { visit_id: visitId } },
      }),
    );
  }

  /** Sends a clock event at the patient's home, now, unless `fields` say otherwise. */
  sendClockEvent(
    visit: Visit,
    type: Schemas['EvvEventType'],
    fields: Partial<Schemas['EvvEventRequest']> = {},
    user = this.caregiver,
  ): Promise<Visit> {
    const body = {
      type,
      ...HOME_POSITION,
      accuracyM: 12,
      deviceTime: formatTimeFromNow(0),
      visitVersion: visit.version,
      ...fields,
    };
    return requireData(
      user.api.POST('/visits/{visit_id}/evv', {
        params: { path: { visit_id: visit.id } },
        body,
      }),
    );
  }

  /** Marks every task of a visit in progress done, signs twice and clocks out at `deviceTime`. */
  async submitVisit(
    visit: Visit,
    deviceTime = formatTimeFromNow(0),
    user = this.caregiver,
  ): Promise<Visit> {
    const operation = { deviceTime, visitVersion: visit.version };
    const path = { visit_id: visit.id };
    for (const { code } of visit.tasks) {
      await requireData(
        user.api.PUT('/visits/{visit_id}/tasks/{code}', {
          params: { path: { ...path, code } },
          body: { ...operation, result: 'done' },
        }),
      );
    }
    for (const signer of ['patient', 'staff'] as const) {
      await requireData(
        user.api.POST('/visits/{visit_id}/signatures', {
          params: { path },
          body: { ...operation, signer, svgPath: SIGNATURE_PATH },
        }),
      );
    }
    return this.sendClockEvent(visit, 'clock_out', { deviceTime }, user);
  }
}
