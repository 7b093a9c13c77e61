import { Screen } from '../../../components/Screen';

export function InviteStaffScreen() {
  return <Screen title="InviteStaffScreen">{null}</Screen>;
}
