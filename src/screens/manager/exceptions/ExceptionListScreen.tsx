import { Screen } from '../../../components/Screen';

export function ExceptionListScreen() {
  return <Screen title="ExceptionListScreen">{null}</Screen>;
}
