export type SyncRouteParams = {
  SyncStatus: undefined;
};
