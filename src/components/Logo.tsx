import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { LOGO_MARK } from '../theme/logoMark';
import { colours } from '../theme/tokens';

export function Logo({ size = 80 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={50} fill={colours.primary} />
        <Path
          d={LOGO_MARK.path}
          fill="none"
          stroke={colours.onPrimary}
          strokeWidth={LOGO_MARK.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
