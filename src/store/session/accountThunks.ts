/** Account calls are never queued, and stay out of the query cache because they carry passwords. */
import type { Schemas } from '../../types/api';
import { saveUnlockPassword } from '../lock/unlockRecordThunks';
import type { AppThunk } from '../rootReducer';
import { requireUser, sendPublicRequest } from './sessionThunks';

const CODE_REQUEST_PATHS = {
  registration: '/auth/register',
  passwordReset: '/auth/password-reset',
} as const;

export type CodePurpose = keyof typeof CODE_REQUEST_PATHS;

export function requestCode(
  purpose: CodePurpose,
  body: Schemas['VerificationCodeRequest'],
): AppThunk<Promise<unknown>> {
  return sendPublicRequest(client =>
    client.POST(CODE_REQUEST_PATHS[purpose], { body }),
  );
}

/** A password reset uses only `email`, `code` and `password`. */
export function confirmCode(
  purpose: CodePurpose,
  body: Schemas['ConfirmRegistrationRequest'],
): AppThunk<Promise<Schemas['SessionResponse']>> {
  const { email, code, password } = body;
  return sendPublicRequest(client =>
    purpose === 'registration'
      ? client.POST('/auth/register/confirm', { body })
      : client.POST('/auth/password-reset/confirm', {
          body: { email, code, password },
        }),
  );
}

export function updateProfile(body: Schemas['UpdateProfileRequest']): AppThunk {
  return async (_dispatch, _getState, { engine: { api, session } }) => {
    const user = await api.sendTypedRequest(api.getCurrentScope(), client =>
      client.PATCH('/me', { body }),
    );
    await session.updateSession(user.uid, { user });
  };
}

/** Sends `language` unless the account already has it. */
export function updateMailLanguage(language: Schemas['Language']): AppThunk {
  return async (dispatch, getState) => {
    if (requireUser(getState()).language !== language) {
      await dispatch(updateProfile({ language }));
    }
  };
}

export function changePassword(
  body: Schemas['ChangePasswordRequest'],
): AppThunk {
  return async (dispatch, getState, { engine: { api } }) => {
    const { uid } = requireUser(getState());
    await api.sendTypedRequest(api.getCurrentScope(), client =>
      client.POST('/me/password', { body }),
    );
    await dispatch(saveUnlockPassword(uid, body.newPassword));
  };
}
