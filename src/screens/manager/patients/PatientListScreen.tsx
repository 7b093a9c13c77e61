import { Screen } from '../../../components/Screen';

export function PatientListScreen() {
  return <Screen title="PatientListScreen">{null}</Screen>;
}
