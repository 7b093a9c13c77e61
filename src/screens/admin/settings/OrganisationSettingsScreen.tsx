import { Screen } from '../../../components/Screen';

export function OrganisationSettingsScreen() {
  return <Screen title="OrganisationSettingsScreen">{null}</Screen>;
}
