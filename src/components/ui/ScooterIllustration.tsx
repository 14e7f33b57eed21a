import { memo, type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

const VIEW_BOX_WIDTH = 320;
const VIEW_BOX_HEIGHT = 260;
const WHEEL_CENTERS_X = [58, 258];

/** The artwork has the same colours in both themes. It is hidden from screen readers. */
export const ScooterIllustration = memo(function ScooterIllustration({
  width,
}: {
  width: number;
}): ReactElement {
  const id = useId();

  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
      >
        <Defs>
          <LinearGradient
            id={`${id}beam`}
            x1={236}
            y1={0}
            x2={320}
            y2={0}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor="#a5b4fc" stopOpacity={0.5} />
            <Stop offset={1} stopColor="#a5b4fc" stopOpacity={0} />
          </LinearGradient>
          <LinearGradient
            id={`${id}stem`}
            x1={0}
            y1={20}
            x2={0}
            y2={180}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor="#a5b4fc" />
            <Stop offset={1} stopColor="#6366f1" />
          </LinearGradient>
          <RadialGradient id={`${id}shadow`}>
            <Stop offset={0} stopColor="#6366f1" stopOpacity={0.45} />
            <Stop offset={1} stopColor="#6366f1" stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Ellipse cx={158} cy={240} rx={150} ry={13} fill={`url(#${id}shadow)`} />
          <Path d="M236 52 320 44v58l-83-42z" fill={`url(#${id}beam)`} />
          {WHEEL_CENTERS_X.map((centerX) => (
            <G key={centerX}>
              <Circle cx={centerX} cy={210} r={24} stroke="#3b4063" strokeWidth={11} />
              <Circle cx={centerX} cy={210} r={17} stroke="#818cf8" strokeWidth={2} />
            </G>
          ))}
          <Circle cx={58} cy={210} r={12} fill="#4b5280" />
          <Path d="M258 194v32M244 202l28 16M244 218l28-16" stroke="#4b5280" strokeWidth={3} />
          <Path
            d="M26 192a37 37 0 0 1 67 8M230 186a37 37 0 0 1 47-8"
            stroke="#6b74a8"
            strokeWidth={5}
          />
          <Path d="m24 195 4-7" stroke="#f87171" strokeWidth={6} />
          <Path d="m58 210 42-1" stroke="#8b93c4" strokeWidth={8} />
          <Path d="M196 209c14 0 16-8 20-22 4-13 14-24 30-30" stroke="#6366f1" strokeWidth={14} />
          <Rect x={90} y={201} width={116} height={17} rx={7} fill="#6366f1" />
          <Path d="M98 200h94" stroke="#3b4063" strokeWidth={4} />
          <Path d="M112 210h64" stroke="#c7d2fe" strokeWidth={2.5} />
          <Path d="m249 168 9 42" stroke="#8b93c4" strokeWidth={8} />
          <Path d="m220 28 29 140" stroke={`url(#${id}stem)`} strokeWidth={12} />
          <Path d="m242.5 137 1.7 8" stroke="#3b4063" strokeWidth={16} strokeLinecap="butt" />
          <Rect x={228} y={50} width={10} height={11} rx={3} fill="#c7d2fe" />
          <Path d="m196 26 28-4" stroke="#4b5280" strokeWidth={10} />
          <Path d="m213 15 15-3" stroke="#a5b4fc" strokeWidth={5} />
          <Path d="M228 26c9 2 9 9 1 11" stroke="#6b74a8" strokeWidth={2.5} />
          {WHEEL_CENTERS_X.map((centerX) => (
            <Circle key={centerX} cx={centerX} cy={210} r={3} fill="#e0e7ff" />
          ))}
        </G>
      </Svg>
    </View>
  );
});
