import type { TypedCall } from '../../api/apiClient';
import { createLocalError } from '../../api/errors';
import type { Schemas, User } from '../../types/api';
import { unlockApp } from '../lock/idleThunks';
import { saveUnlockPassword } from '../lock/unlockRecordThunks';
import type { AppThunk, RootState } from '../rootReducer';
import { selectUser } from './sessionSlice';

export function requireUser(state: RootState): User {
  const user = selectUser(state);
  if (!user) {
    throw createLocalError('session_ended', 'No user is signed in');
  }
  return user;
}

/** Sends a request that needs no access token. */
export function sendPublicRequest<Data>(
  call: TypedCall<Data>,
): AppThunk<Promise<Data>> {
  return (_dispatch, _getState, { engine }) =>
    engine.api.sendTypedRequest({ uid: null, orgId: null }, call);
}

/**
 * Starts the session that the server issued for `password`. If that user is still signed in, as on the unlock
 * screen, only the tokens change: the organisation and the open screens stay.
 */
export function openSession(
  tokens: Schemas['SessionResponse'],
  password: string,
): AppThunk {
  return async (dispatch, _getState, { engine }) => {
    const { uid } = tokens.user;
    await dispatch(saveUnlockPassword(uid, password));
    const previousSession = engine.session.getValue();
    if (previousSession?.user.uid !== uid) {
      dispatch(unlockApp());
      await engine.startSession(tokens);
      return;
    }
    await engine.session.updateSession(uid, tokens);
    const body = { refreshToken: previousSession.refreshToken };
    // If this request fails, the replaced session expires unused.
    dispatch(
      sendPublicRequest(client => client.POST('/auth/logout', { body })),
    ).catch(() => undefined);
  };
}

export function signIn(body: Schemas['SignInRequest']): AppThunk {
  return async dispatch => {
    const tokens = await dispatch(
      sendPublicRequest(client => client.POST('/auth/login', { body })),
    );
    await dispatch(openSession(tokens, body.password));
  };
}

export function signOut(): AppThunk {
  return (_dispatch, _getState, { engine }) => engine.signOut();
}

export function switchOrganisation(orgId: string): AppThunk {
  return (_dispatch, _getState, { engine }) => engine.switchOrganisation(orgId);
}
