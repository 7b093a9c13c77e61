export type OrganisationRouteParams = {
  OrganisationPicker: undefined;
  CreateOrganisation: undefined;
  StaffList: undefined;
  InviteStaff: undefined;
  StaffMember: { membershipId: string };
  DeactivateStaff: { membershipId: string };
  OrganisationSettings: undefined;
  ServiceTypeList: undefined;
  AuditLog: undefined;
};
