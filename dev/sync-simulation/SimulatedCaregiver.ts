import { randomUUID } from 'node:crypto';
import { convertToFailure, isTransientFailure } from '../../src/api/errors';
import { MINUTE_MS } from '../../src/domain/time';
import { sendPublicRequest } from '../../src/store/session/sessionThunks';
import { saveDraftPhoto } from '../../src/store/sync/photoThunks';
import { selectPendingCount } from '../../src/store/sync/queueSelectors';
import {
  enqueueVisitOperation,
  type VisitOperationInput,
} from '../../src/store/sync/syncThunks';
import type { Visit } from '../../src/types/api';
import { HeadlessPhone } from '../sync-testing/HeadlessPhone';
import {
  buildClockInput,
  buildMedicationInput,
  buildNoteInput,
  buildSignatureInput,
  buildTaskInput,
  SAMPLE_JPEG_BASE64,
} from '../sync-testing/operationInputs';
import { TEST_PASSWORD, type TestAgency } from '../testing/TestAgency';
import type { Counter } from './Counter';
import type { FaultyNetwork } from './FaultyNetwork';
import { applyManagerEdit } from './managerEdits';
import type { SeededRandom } from './SeededRandom';
import { getWriteKey, type VisitLog } from './verification';

const PHONE_FAULT_PROBABILITY = 0.15;
const MANAGER_EDIT_PROBABILITY = 0.25;
const MAX_ATTEMPT_COUNT = 30;
const CLOCK_ERRORS_MINUTES = [-1440, -60, -6, 0, 0, 6, 60];

const PHONE_FAULTS = [
  'airplane_mode',
  'restart',
  'kill_during_write',
  'clock_change',
  'expired_token',
  'organisation_switch',
] as const;

async function retryTransientFailures<Result>(
  action: () => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await action();
    } catch (error) {
      if (
        attemptCount === MAX_ATTEMPT_COUNT ||
        !isTransientFailure(convertToFailure(error))
      ) {
        throw error;
      }
    }
  }
}

/** Works visits on one phone, with random faults between the taps, and logs what was shown as saved. */
export class SimulatedCaregiver {
  readonly phone: HeadlessPhone;

  constructor(
    private readonly agencies: TestAgency[],
    private readonly network: FaultyNetwork,
    private readonly random: SeededRandom,
    private readonly faultCounter: Counter,
  ) {
    this.phone = new HeadlessPhone(agencies[0]!.server.apiUrl, (url, init) =>
      network.sendRequest(url, init),
    );
  }

  async signIn(email: string): Promise<void> {
    const body = { email, password: TEST_PASSWORD };
    await this.phone.restartApp();
    const tokens = await retryTransientFailures(() =>
      this.phone.store.dispatch(
        sendPublicRequest(client => client.POST('/auth/login', { body })),
      ),
    );
    await this.phone.engine.startSession(tokens);
  }

  async workVisit(agency: TestAgency, visit: Visit): Promise<VisitLog> {
    const { random } = this;
    const log: VisitLog = { visit, savedKeys: [], isEdited: false };
    const inputs = [
      buildClockInput('clock_in'),
      ...(random.drawBoolean(0.15) ? [buildTaskInput('refused')] : []),
      buildTaskInput('done'),
      ...(random.drawBoolean(0.3) ? [buildNoteInput()] : []),
      ...(random.drawBoolean(0.05)
        ? [buildMedicationInput(randomUUID(), 'active')]
        : []),
      buildSignatureInput('patient'),
      buildSignatureInput('staff'),
      buildClockInput('clock_out'),
    ];
    const inputAfterEdit =
      random.drawBoolean(MANAGER_EDIT_PROBABILITY) && random.pickItem(inputs);

    for (const input of inputs) {
      if (input === inputAfterEdit) {
        log.isEdited = await applyManagerEdit(agency, visit, random);
        this.faultCounter.incrementCount('manager_edit', Number(log.isEdited));
      }
      if (random.drawBoolean(PHONE_FAULT_PROBABILITY)) {
        await this.injectPhoneFault(log);
      }
      await this.selectOrganisation(agency.id);
      await this.saveInput(log, input);
      // Otherwise the next tap or fault meets a request in flight.
      if (random.drawBoolean(0.5)) {
        await this.phone.engine.operationQueue.sendPendingOperations();
      }
    }
    if (random.drawBoolean(0.5)) {
      this.phone.device.updateSettings({ isAirplaneMode: false });
    }
    return log;
  }

  /** Restores the network, sends both queues and fetches the agenda. */
  async finishShift(): Promise<void> {
    const { device, engine, store } = this.phone;
    device.updateSettings({ isAirplaneMode: false });
    this.network.stopFaults();
    for (let count = 0; count < MAX_ATTEMPT_COUNT; count++) {
      await engine.operationQueue.sendPendingOperations();
      await engine.photoUploadQueue.sendPendingOperations();
      await engine.refreshAgenda();
      if (
        selectPendingCount(store.getState()) === 0 &&
        !engine.status.getValue().agendaFailure
      ) {
        break;
      }
    }
    await this.network.finishDeliveries();
  }

  private async selectOrganisation(orgId: string): Promise<void> {
    const { device, engine } = this.phone;
    if (engine.api.getCurrentScope().orgId !== orgId) {
      device.updateSettings({ isAirplaneMode: false });
      await retryTransientFailures(() => engine.switchOrganisation(orgId));
    }
  }

  private async saveInput(
    { visit, savedKeys }: VisitLog,
    input: VisitOperationInput,
  ): Promise<void> {
    const { dispatch } = this.phone.store;
    if (input.kind === 'note' && this.random.drawBoolean(0.25)) {
      const photoId = await dispatch(
        saveDraftPhoto(visit.orgId, SAMPLE_JPEG_BASE64),
      );
      input.body.photoIds = [photoId];
      savedKeys.push(`photo/${photoId}`);
    }
    await dispatch(enqueueVisitOperation(visit, input));
    savedKeys.push(getWriteKey(input));
  }

  /** The note counts as saved if the app shows it after the restart. */
  private async killWhileSavingNote(log: VisitLog): Promise<void> {
    const { phone } = this;
    const input = buildNoteInput();
    // Before the clock-in, the write stays incomplete: the app offers no notes then.
    const kill = phone.scheduleKill(
      log.savedKeys.length === 0 ? 1 : this.random.pickItem([1, 2]),
    );
    phone.store.dispatch(enqueueVisitOperation(log.visit, input));
    await kill;
    await phone.restartApp();
    const entries = phone.engine.operationQueue.groups.getValue()[log.visit.id];
    const isShown = entries?.some(
      ({ operation }) =>
        operation.kind === 'note' &&
        getWriteKey(operation) === getWriteKey(input),
    );
    if (isShown) {
      log.savedKeys.push(getWriteKey(input));
    }
  }

  private async injectPhoneFault(log: VisitLog): Promise<void> {
    const { phone, random } = this;
    const fault = random.pickItem(PHONE_FAULTS);
    this.faultCounter.incrementCount(fault);
    switch (fault) {
      case 'airplane_mode':
        return phone.device.updateSettings({ isAirplaneMode: true });
      case 'restart':
        return phone.restartApp();
      case 'kill_during_write':
        return this.killWhileSavingNote(log);
      case 'clock_change':
        return phone.device.updateSettings({
          clockErrorMs: random.pickItem(CLOCK_ERRORS_MINUTES) * MINUTE_MS,
        });
      case 'expired_token':
        return this.network.expireToken(
          phone.engine.session.getValue()!.accessToken,
        );
      case 'organisation_switch':
        return this.selectOrganisation(
          this.agencies.find(({ id }) => id !== log.visit.orgId)!.id,
        );
    }
  }
}
