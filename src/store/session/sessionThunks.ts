import type { Schemas } from '../../types/api';
import type { AppThunk } from '../rootReducer';

const PUBLIC_SCOPE = { uid: null, orgId: null };

export function signIn(body: Schemas['SignInRequest']): AppThunk {
  return async (_dispatch, _getState, { engine }) => {
    const tokens = await engine.api.sendTypedRequest(PUBLIC_SCOPE, client =>
      client.POST('/auth/login', { body }),
    );
    await engine.startSession(tokens);
  };
}

export function signOut(): AppThunk {
  return (_dispatch, _getState, { engine }) => engine.signOut();
}

export function switchOrganisation(orgId: string): AppThunk {
  return (_dispatch, _getState, { engine }) => engine.switchOrganisation(orgId);
}
