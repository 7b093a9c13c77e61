import {
  isPatientSignatureExpired,
  serialiseSignedContent,
} from '../../../domain/chartRules';
import { MAX_SHORT_TEXT_LENGTH } from '../../../domain/limits';
import {
  getEffectiveTime,
  type OperationTime,
} from '../../../domain/operations';
import { findSignatureError } from '../../../domain/signaturePath';
import { findTextErrorCode } from '../../../domain/text';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useDraft } from '../../../hooks/useDraft';
import { getSignatureDraftName } from '../../../store/charting/chartThunks';
import type { SignatureEntry } from '../../../store/charting/clockAttemptSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectAgendaPatient } from '../../../store/sync/agendaSelectors';
import { captureOperationTime } from '../../../store/sync/syncThunks';
import type { Schemas, Visit } from '../../../types/api';

interface SignatureInput {
  svgPath: string;
  isUnable: boolean;
  unableReason: string;
}

interface SignatureDraft {
  input: SignatureInput;
  /** The time and the chart at the last change of `input`. */
  time: OperationTime;
  signedContent: string;
}

export interface SignatureState {
  input: SignatureInput;
  /** True if an earlier signature was dropped because it has expired or the chart has changed. */
  isOutdated: boolean;
  /** What to queue. It is null until `input` is valid. */
  entry: SignatureEntry | null;
  updateInput(changes: Partial<SignatureInput>): void;
}

const EMPTY_INPUT: SignatureInput = {
  svgPath: '',
  isUnable: false,
  unableReason: '',
};

function buildSignatureEntry(
  signer: Schemas['Signer'],
  { input, time }: SignatureDraft,
): SignatureEntry | null {
  if (input.isUnable) {
    const unableReason = input.unableReason.trim();
    return unableReason &&
      !findTextErrorCode(unableReason, MAX_SHORT_TEXT_LENGTH)
      ? { body: { signer, unableReason }, time }
      : null;
  }
  return findSignatureError(input.svgPath)
    ? null
    : { body: { signer, svgPath: input.svgPath }, time };
}

/** A signature that survives a restart, and is valid only while the chart stays as it was signed. */
export function useSignatureDraft(
  visit: Visit,
  signer: Schemas['Signer'],
): SignatureState {
  const dispatch = useAppDispatch();
  const nowMs = useCurrentTime();
  const patient = useAppSelector(state =>
    selectAgendaPatient(state, visit.patientId),
  );
  const [storedDraft, setDraft] = useDraft<SignatureDraft | null>(
    getSignatureDraftName(visit.id, signer),
    null,
  );
  const signedContent = serialiseSignedContent(signer, visit, patient);
  const isExpired =
    signer === 'patient' &&
    storedDraft !== null &&
    isPatientSignatureExpired(getEffectiveTime(storedDraft.time), nowMs);
  const draft =
    storedDraft?.signedContent === signedContent && !isExpired
      ? storedDraft
      : null;
  const input = draft?.input ?? EMPTY_INPUT;

  return {
    input,
    isOutdated: storedDraft !== draft,
    entry: draft && buildSignatureEntry(signer, draft),
    updateInput: changes =>
      setDraft({
        input: { ...input, ...changes },
        time: dispatch(captureOperationTime()),
        signedContent,
      }),
  };
}
