import { selectAgendaVisit } from '../../src/store/sync/agendaSelectors';
import { saveDraftPhoto } from '../../src/store/sync/photoThunks';
import {
  selectPendingCount,
  selectUnsentGroups,
} from '../../src/store/sync/queueSelectors';
import {
  enqueueVisitOperation,
  type VisitOperationInput,
} from '../../src/store/sync/syncThunks';
import { HeadlessPhone } from './HeadlessPhone';
import { SAMPLE_JPEG_BASE64 } from './operationInputs';
import { API_BASE_URL, buildVisit, ScriptedServer } from './ScriptedServer';

/** Lets every request and write finish that needs no timer. */
export function flushPendingWork(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

/** A phone on a `ScriptedServer`, with Jest's fake timers. */
export class SyncFixture extends HeadlessPhone {
  constructor(readonly server = new ScriptedServer()) {
    super(API_BASE_URL, (url, init) => server.sendRequest(url, init));
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
    jest.clearAllTimers();
  }

  async signIn(uid = 'user-1'): Promise<void> {
    await this.engine.startSession(this.server.issueTokens(uid));
    await this.engine.switchOrganisation('org-1');
    await flushPendingWork();
  }

  setAirplaneMode(isAirplaneMode: boolean): void {
    this.device.updateSettings({ isAirplaneMode });
  }

  /** Saves the operation and lets the first attempt to send it finish. */
  async saveOperation(input: VisitOperationInput, visitId = 'visit-a') {
    await this.store.dispatch(
      enqueueVisitOperation(buildVisit(visitId), input),
    );
    await flushPendingWork();
  }

  takePhoto(): Promise<string> {
    return this.store.dispatch(saveDraftPhoto('org-1', SAMPLE_JPEG_BASE64));
  }

  async reconnectAndSync(): Promise<void> {
    this.setAirplaneMode(false);
    await this.engine.synchroniseNow();
    await flushPendingWork();
  }

  getVisit(visitId = 'visit-a') {
    return selectAgendaVisit(this.store.getState(), visitId);
  }

  getPendingCount(): number {
    return selectPendingCount(this.store.getState());
  }

  listUnsentEntries() {
    return Object.values(selectUnsentGroups(this.store.getState())).flat();
  }
}

/** Returns a phone on which `user-1` is signed in to `org-1`, with the agenda loaded. */
export async function createSyncFixture(): Promise<SyncFixture> {
  const phone = new SyncFixture();
  await phone.restartApp();
  await phone.signIn();
  return phone;
}
