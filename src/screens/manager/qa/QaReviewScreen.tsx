import { Screen } from '../../../components/Screen';

export function QaReviewScreen() {
  return <Screen title="QaReviewScreen">{null}</Screen>;
}
