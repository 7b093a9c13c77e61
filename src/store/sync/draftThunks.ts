/** Drafts are encrypted on disk, per user and organisation. `name` must be a valid file name. */
import type { AppThunk } from '../rootReducer';

export function readDraft<Value>(name: string): AppThunk<Value | undefined> {
  return (_dispatch, _getState, { engine }) =>
    engine.drafts.getValue()[name] as Value | undefined;
}

export function saveDraft(name: string, value: unknown): AppThunk {
  return (_dispatch, _getState, { engine }) =>
    engine.drafts.setRecord(name, value);
}

export function deleteDraft(name: string): AppThunk {
  return (_dispatch, _getState, { engine }) => engine.drafts.deleteRecord(name);
}
