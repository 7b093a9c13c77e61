import { Screen } from '../../../components/Screen';

export function VisitFormScreen() {
  return <Screen title="VisitFormScreen">{null}</Screen>;
}
