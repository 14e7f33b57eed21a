import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { RESPONSE_LEVELS } from '../../services/scooter/scooterSchemas';

const HEIGHT = 68;
const INSET = 3;
const LINEAR_LEVEL = 3;
/** How far one level moves the curve's control point, as a fraction of the width and height. */
const BEND_PER_LEVEL = 0.2;

function createCurvePath(level: number, width: number): string {
  const controlFraction = 0.5 - (level - LINEAR_LEVEL) * BEND_PER_LEVEL;
  const controlPoint = `${controlFraction * width} ${controlFraction * HEIGHT}`;
  return `M${INSET} ${HEIGHT - INSET} Q${controlPoint} ${width - INSET} ${INSET}`;
}

interface ResponseCurvesProps {
  selectedLevel: number;
  isMuted: boolean;
}

/** Illustrates response over lever travel. The curves are not measured data. */
export function ResponseCurves({ selectedLevel, isMuted }: ResponseCurvesProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  return (
    <View
      aria-hidden
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.container}
    >
      <Svg width={width} height={HEIGHT} fill="none" strokeLinecap="round">
        {RESPONSE_LEVELS.map((level) => (
          <Path
            key={level}
            d={createCurvePath(level, width)}
            stroke={colors.outline}
            strokeWidth={1.5}
          />
        ))}
        <Path
          d={createCurvePath(selectedLevel, width)}
          stroke={isMuted ? colors.foregroundMuted : colors.link}
          strokeWidth={3}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: HEIGHT },
});
