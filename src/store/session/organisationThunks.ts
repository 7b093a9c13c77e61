/** Requests about another organisation carry no `orgId`, so that a 403 does not clear the selected one's cache. */
import type { Schemas } from '../../types/api';
import { baseApi } from '../api/baseApi';
import type { AppThunk } from '../rootReducer';

/** Creates an organisation and opens it. A retry with the same `idempotencyKey` creates no second one. */
export function createOrganisation(
  body: Schemas['CreateOrganisationRequest'],
  idempotencyKey: string,
): AppThunk {
  return async (dispatch, _getState, { engine }) => {
    const { uid } = engine.api.getCurrentScope();
    try {
      const { id } = await engine.api.sendTypedRequest(
        { uid, orgId: null, idempotencyKey },
        client => client.POST('/orgs', { body }),
      );
      await engine.switchOrganisation(id);
    } finally {
      dispatch(baseApi.util.invalidateTags(['Organisation']));
    }
  };
}

/** Accepts the invitation to `orgId` and opens that organisation. */
export function acceptInvitation(orgId: string): AppThunk {
  return async (dispatch, _getState, { engine }) => {
    const { uid } = engine.api.getCurrentScope();
    try {
      await engine.api.sendTypedRequest({ uid, orgId: null }, client =>
        client.POST('/orgs/{org_id}/accept-invitation', {
          params: { path: { org_id: orgId } },
        }),
      );
      await engine.switchOrganisation(orgId);
    } finally {
      dispatch(baseApi.util.invalidateTags(['Organisation']));
    }
  };
}
