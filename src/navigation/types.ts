import type { ComponentType } from 'react';
import type { RootRouteParams, ScreenProps } from '../types/routes';

type ScreenMap = {
  [Name in keyof RootRouteParams]?: ComponentType<ScreenProps<Name>>;
};

/** Who can open a screen. `member` needs a selected organisation; an admin is a manager too. */
export type Audience =
  'signedOut' | 'signedIn' | 'member' | 'manager' | 'admin';

/** One feature's screens in the root stack. */
export type FeatureScreens = Partial<Record<Audience, ScreenMap>>;
