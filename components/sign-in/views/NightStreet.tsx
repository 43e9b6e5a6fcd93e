import { StyleSheet, View } from 'react-native';
import { Defs, Ellipse, G, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';

import { brandColors, colorsByScheme } from '@/constants/design/colors';

const SCENE_WIDTH = 1440;
const SCENE_HEIGHT = 220;
const BLOCK_WIDTH = 240;
const GROUND_Y = 196;

const ROOFLINES = [
  'M0 196V112h34V92h44v38h22l24-22 24 22h14V78h48v44h30v74z',
  'M0 196V122h26V70h18V56h10v14h18v66h36V100h58v26l26-20 26 20h22v70z',
];

const blockOffsets = Array.from({ length: SCENE_WIDTH / BLOCK_WIDTH }, (_, index) => index * BLOCK_WIDTH);

/** A row of lit street lamps along the bottom of its parent. */
export function NightStreet() {
  const { canvas, inputBorder } = colorsByScheme.dark;
  return (
    <View aria-hidden style={styles.scene}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Defs>
          <LinearGradient id="beam" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={brandColors.amber} stopOpacity={0.55} />
            <Stop offset="1" stopColor={brandColors.amber} stopOpacity={0.04} />
          </LinearGradient>
        </Defs>
        <Rect y={GROUND_Y} width={SCENE_WIDTH} height={SCENE_HEIGHT - GROUND_Y} fill={canvas} />
        {blockOffsets.map((offset, index) => (
          <G key={offset} transform={`translate(${offset} 0)`}>
            <Path d={ROOFLINES[index % ROOFLINES.length]} fill={brandColors.navy} />
            <Path d="M120 92h16l46 104H82z" fill="url(#beam)" />
            <Ellipse cx={128} cy={GROUND_Y + 3} rx={50} ry={4} fill={brandColors.amber} fillOpacity={0.22} />
            <Path d="M96 196V80a16 16 0 0 1 32 0" stroke={inputBorder} strokeWidth={4} fill="none" />
            <Path d="M116 91a12 12 0 0 1 24 0zM92 168h8v28h-8z" fill={inputBorder} />
            <Path d="M122 91a6 6 0 0 0 12 0z" fill={brandColors.amber} />
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { position: 'absolute', left: 0, right: 0, bottom: 0, height: SCENE_HEIGHT },
});
