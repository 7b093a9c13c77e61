import { AuditLogScreen } from '../../screens/admin/audit/AuditLogScreen';
import { OrganisationSettingsScreen } from '../../screens/admin/settings/OrganisationSettingsScreen';
import { InviteStaffScreen } from '../../screens/admin/staff/InviteStaffScreen';
import { StaffListScreen } from '../../screens/admin/staff/StaffListScreen';
import { OrganisationPickerScreen } from '../../screens/common/organisations/OrganisationPickerScreen';
import type { FeatureScreens } from '../types';

export const organisationScreens: FeatureScreens = {
  signedIn: { OrganisationPicker: OrganisationPickerScreen },
  admin: {
    StaffList: StaffListScreen,
    InviteStaff: InviteStaffScreen,
    OrganisationSettings: OrganisationSettingsScreen,
    AuditLog: AuditLogScreen,
  },
};
