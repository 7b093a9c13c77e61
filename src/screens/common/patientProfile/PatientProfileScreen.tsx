import { Screen } from '../../../components/Screen';

export function PatientProfileScreen() {
  return <Screen title="PatientProfileScreen">{null}</Screen>;
}
