import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from '../../domain/signaturePath';
import { colours, radii } from '../../theme/tokens';

const LINE_MARGIN = 40;
const LINE_Y = 235;

/** Draws `svgPaths` over a signing line, at the width of its parent. Touches pass through. */
export function SignatureDrawing({ svgPaths }: { svgPaths: string[] }) {
  return (
    <View aria-hidden style={styles.box}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`}
      >
        <Line
          x1={LINE_MARGIN}
          x2={SIGNATURE_WIDTH - LINE_MARGIN}
          y1={LINE_Y}
          y2={LINE_Y}
          stroke={colours.secondaryText}
          strokeDasharray="6 6"
        />
        {svgPaths.filter(Boolean).map((svgPath, index) => (
          <Path
            key={index}
            d={svgPath}
            fill="none"
            stroke={colours.text}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeWidth={5}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: '100%',
    aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT,
    backgroundColor: colours.input,
    borderRadius: radii.input,
    pointerEvents: 'none',
  },
});
