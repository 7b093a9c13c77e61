import { AuditLogScreen } from '../../screens/admin/audit/AuditLogScreen';
import { OrganisationSettingsScreen } from '../../screens/admin/settings/OrganisationSettingsScreen';
import { ServiceTypeListScreen } from '../../screens/admin/settings/ServiceTypeListScreen';
import { DeactivateStaffScreen } from '../../screens/admin/staff/DeactivateStaffScreen';
import { InviteStaffScreen } from '../../screens/admin/staff/InviteStaffScreen';
import { StaffListScreen } from '../../screens/admin/staff/StaffListScreen';
import { StaffMemberScreen } from '../../screens/admin/staff/StaffMemberScreen';
import { CreateOrganisationScreen } from '../../screens/common/organisations/CreateOrganisationScreen';
import { OrganisationPickerScreen } from '../../screens/common/organisations/OrganisationPickerScreen';
import type { FeatureScreens } from '../types';

export const organisationScreens: FeatureScreens = {
  signedIn: {
    OrganisationPicker: OrganisationPickerScreen,
    CreateOrganisation: CreateOrganisationScreen,
  },
  admin: {
    StaffList: StaffListScreen,
    InviteStaff: InviteStaffScreen,
    StaffMember: StaffMemberScreen,
    DeactivateStaff: DeactivateStaffScreen,
    OrganisationSettings: OrganisationSettingsScreen,
    ServiceTypeList: ServiceTypeListScreen,
    AuditLog: AuditLogScreen,
  },
};
