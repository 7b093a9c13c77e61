import { Screen } from '../../../components/Screen';

export function StaffListScreen() {
  return <Screen title="StaffListScreen">{null}</Screen>;
}
