import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';

/** Returns true inside a tab navigator. The same screen can be a tab for one role and pushed for another. */
export function useIsTabScreen(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}
