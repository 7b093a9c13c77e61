import type { Schemas, Visit } from '../../src/types/api';
import { formatTimeFromNow, type TestAgency } from '../testing/TestAgency';
import type { SeededRandom } from './SeededRandom';

/** Makes one random edit, and returns false if the server refused it because the visit had started. */
export async function applyManagerEdit(
  agency: TestAgency,
  { id, version }: Visit,
  random: SeededRandom,
): Promise<boolean> {
  const { api, uid } = agency.manager;
  const params = { path: { visit_id: id } };
  const updateVisit = (changes: Partial<Schemas['UpdateVisitRequest']>) =>
    api.PATCH('/visits/{visit_id}', { params, body: { ...changes, version } });
  const moveVisit = (startMinutes: number) =>
    updateVisit({
      scheduledStart: formatTimeFromNow(startMinutes),
      scheduledEnd: formatTimeFromNow(startMinutes + 120),
    });

  const sendEdit = random.pickItem<() => Promise<{ response: Response }>>([
    () => moveVisit(0),
    () => moveVisit(300),
    () => updateVisit({ caregiverUid: uid }),
    () => updateVisit({ taskCodes: ['bathing', 'dressing'] }),
    () => updateVisit({ taskCodes: ['dressing'] }),
    () =>
      api.POST('/visits/{visit_id}/cancel', {
        params,
        body: { reason: 'Patient cancelled' },
      }),
  ]);
  const { response } = await sendEdit();
  if (!response.ok && response.status !== 422) {
    throw new Error(`Manager edit failed: status=${response.status}`);
  }
  return response.ok;
}
