import { createContext } from 'react';
import { View, type ViewProps } from 'react-native';
import { fontScales } from '../theme/tokens';

export const MaxFontScaleContext = createContext<number | undefined>(undefined);

/** A `View` that stays on screen while content scrolls. Its text grows less, which leaves room for that content. */
export function FixedRegion(viewProps: ViewProps) {
  return (
    <MaxFontScaleContext value={fontScales.limited}>
      <View {...viewProps} />
    </MaxFontScaleContext>
  );
}
