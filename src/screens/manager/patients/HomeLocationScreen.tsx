import { Screen } from '../../../components/Screen';

export function HomeLocationScreen() {
  return <Screen title="HomeLocationScreen">{null}</Screen>;
}
