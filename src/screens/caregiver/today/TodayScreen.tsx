import { HomeHeader } from '../../../components/HomeHeader';
import { ScreenFrame } from '../../../components/ScreenFrame';

export function TodayScreen() {
  return <ScreenFrame header={<HomeHeader />}>{null}</ScreenFrame>;
}
