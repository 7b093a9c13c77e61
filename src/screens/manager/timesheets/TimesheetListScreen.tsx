import { Screen } from '../../../components/Screen';

export function TimesheetListScreen() {
  return <Screen title="TimesheetListScreen">{null}</Screen>;
}
