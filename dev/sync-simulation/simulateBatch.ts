import type { TestServer } from '../stack/testServer';
import { createTestUser, requireData, TestAgency } from '../testing/TestAgency';
import type { Counter } from './Counter';
import { FaultyNetwork } from './FaultyNetwork';
import { SeededRandom } from './SeededRandom';
import { SimulatedCaregiver } from './SimulatedCaregiver';
import {
  checkPhoneState,
  checkStoredWrites,
  listStoredWrites,
  type VisitLog,
} from './verification';

const VISITS_PER_CAREGIVER = 10;
const CONCURRENT_PHONE_COUNT = 5;

export interface Simulation {
  server: TestServer;
  seed: string;
  shouldStripIdempotencyKey: boolean;
  faultCounter: Counter;
  totals: Counter;
}

export interface VisitResult {
  visitId: string;
  errors: string[];
}

interface ShiftResult {
  logs: VisitLog[];
  alertedVisitIds: string[];
  phoneErrors: string[];
}

/** A new caregiver works `visitCount` visits, half for each agency. */
async function simulateShift(
  { server, seed, shouldStripIdempotencyKey, faultCounter }: Simulation,
  agencies: TestAgency[],
  firstVisitIndex: number,
  visitCount: number,
): Promise<ShiftResult> {
  const user = await createTestUser(server, `Caregiver ${firstVisitIndex}`);
  const memberships = await Promise.all(
    agencies.map(async agency => ({
      agency,
      member: await agency.addMember('caregiver', user),
      patient: await agency.createPatient(),
    })),
  );
  const assignments = [];
  for (let index = 0; index < visitCount; index++) {
    const { agency, patient } = memberships[index < visitCount / 2 ? 0 : 1]!;
    const visit = await agency.createVisit({
      patientId: patient.id,
      caregiverUid: user.uid,
      taskCodes: ['bathing'],
    });
    assignments.push({ agency, visit });
  }

  const network = new FaultyNetwork(
    new SeededRandom(`${seed}/${firstVisitIndex}/network`),
    faultCounter,
    shouldStripIdempotencyKey,
  );
  const caregiver = new SimulatedCaregiver(
    agencies,
    network,
    new SeededRandom(`${seed}/${firstVisitIndex}/phone`),
    faultCounter,
  );
  const { phone } = caregiver;
  try {
    await caregiver.signIn(user.email);
    const logs: VisitLog[] = [];
    for (const { agency, visit } of assignments) {
      logs.push(await caregiver.workVisit(agency, visit));
    }
    await caregiver.finishShift();

    // After a restart, the checks see what is on the phone's disk.
    await phone.restartApp();
    const { orgId } = phone.engine.api.getCurrentScope();
    const { member } = memberships.find(({ agency }) => agency.id === orgId)!;
    const agenda = await requireData(member.api.GET('/visits/agenda'));
    return {
      logs,
      alertedVisitIds: Object.keys(phone.engine.conflicts.getValue()),
      phoneErrors: checkPhoneState(phone, agenda),
    };
  } finally {
    phone.killApp();
  }
}

/** Simulates the visits from `startIndex` up to `endIndex` in two new agencies, and checks each. */
export async function simulateBatch(
  simulation: Simulation,
  startIndex: number,
  endIndex: number,
): Promise<VisitResult[]> {
  const { server, totals } = simulation;
  const agencies = await Promise.all([
    TestAgency.create(server),
    TestAgency.create(server),
  ]);
  const shifts: ShiftResult[] = [];
  let nextIndex = startIndex;

  async function runShifts(): Promise<void> {
    while (nextIndex < endIndex) {
      const firstIndex = nextIndex;
      const visitCount = Math.min(VISITS_PER_CAREGIVER, endIndex - firstIndex);
      nextIndex += visitCount;
      shifts.push(
        await simulateShift(simulation, agencies, firstIndex, visitCount),
      );
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_PHONE_COUNT }, runShifts));

  const storedWrites = await listStoredWrites(
    server.databaseUrl,
    agencies.map(({ id }) => id),
  );
  return shifts.flatMap(({ logs, alertedVisitIds, phoneErrors }) =>
    logs.map(log => {
      const visitId = log.visit.id;
      const isAlerted = alertedVisitIds.includes(visitId);
      const errors = checkStoredWrites(log, storedWrites, isAlerted, totals);
      return { visitId, errors: [...errors, ...phoneErrors] };
    }),
  );
}
