export type OrganisationRouteParams = {
  OrganisationPicker: undefined;
  StaffList: undefined;
  InviteStaff: undefined;
  OrganisationSettings: undefined;
  AuditLog: undefined;
};
