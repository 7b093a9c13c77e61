import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { Failure } from '../../api/errors';

/** The server's entity names. A live event invalidates the tag that its `entity` names. */
export const TAG_TYPES = [
  'AgencyTask',
  'AuditEntry',
  'AuthSession',
  'ExportSettings',
  'Membership',
  'Notification',
  'Organisation',
  'Patient',
  'ReasonCode',
  'Referral',
  'ServiceType',
  'Timesheet',
  'Visit',
] as const;

/** A screen that is opened again without a connection shows data up to this old. */
export const UNUSED_DATA_LIFETIME_SECONDS = 12 * 60 * 60;

/** Each resource injects its endpoints from its own file in this directory. */
export const baseApi = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: TAG_TYPES,
  keepUnusedDataFor: UNUSED_DATA_LIFETIME_SECONDS,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
