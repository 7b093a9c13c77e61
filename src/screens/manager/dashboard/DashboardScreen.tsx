import { HomeHeader } from '../../../components/HomeHeader';
import { ScreenFrame } from '../../../components/ScreenFrame';

export function DashboardScreen() {
  return <ScreenFrame header={<HomeHeader />}>{null}</ScreenFrame>;
}
