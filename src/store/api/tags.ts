import type { TAG_TYPES } from './baseApi';

export type TagType = (typeof TAG_TYPES)[number];

export interface Tag {
  type: TagType;
  id?: string;
}

/**
 * Returns the `providesTags` of a list or a count of visits, patients or referrals. A live event refetches
 * these and the one record that it names, so that it adds no audited read of any other open record.
 */
export function buildListTags(...types: TagType[]): Tag[] {
  return types.map(type => ({ type, id: 'LIST' }));
}

/** Returns the dashboard's tags, which live events invalidate more often than those of a list. */
export function buildDashboardTags(...types: TagType[]): Tag[] {
  return types.map(type => ({ type, id: 'DASHBOARD' }));
}
