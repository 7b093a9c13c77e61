import { randomUUID } from 'node:crypto';
import type { VisitOperationInput } from '../../src/store/sync/syncThunks';
import type { Schemas } from '../../src/types/api';

/** An 8×8 grey JPEG. */
export const SAMPLE_JPEG_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAAgGBgcGBQgHBwcJCQgKDBQNDAsLDBkSEw8UHRofHh0aHBwgJC4nICIsIxwcKDcpLDAxNDQ0Hyc5PTgyPC4zNDL/wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z';

export function buildClockInput(
  type: Schemas['EvvEventType'],
): VisitOperationInput {
  return { kind: 'clock_event', body: { type, lat: 41.7637, lng: -72.6851 } };
}

export function buildTaskInput(
  result: Schemas['TaskResult'],
): VisitOperationInput {
  return { kind: 'task_result', taskCode: 'bathing', body: { result } };
}

export function buildNoteInput(photoIds: string[] = []): VisitOperationInput {
  return {
    kind: 'note',
    body: { id: randomUUID(), type: 'note', text: 'Ate well.', photoIds },
  };
}

export function buildSignatureInput(
  signer: Schemas['Signer'],
): VisitOperationInput {
  return {
    kind: 'signature',
    body: { signer, svgPath: 'M40 200 Q90 40 140 180 L220 120' },
  };
}

export function buildMedicationInput(
  recordId: string,
  status: 'active' | 'discontinued',
): VisitOperationInput {
  return {
    kind: 'medication',
    recordId,
    body: {
      name: 'Lisinopril',
      dose: '10 mg',
      route: 'By mouth',
      frequency: 'Daily',
      status,
    },
  };
}
