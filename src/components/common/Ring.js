import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import useEasedNumber from '../../hooks/useEasedNumber';

// By context, so that a new percentage redraws the arc and not the drawing around it.
const Percent = createContext(0);

// The round ends of an empty arc would show as a dot.
const Arc = ({ percent, length, ...circle }) => (
  <Circle
    {...circle}
    strokeDasharray={[(length * percent) / 100, length]}
    strokeOpacity={Math.sign(percent)}
  />
);

const SteadyArc = (props) => <Arc percent={use(Percent)} {...props} />;

const EasedArc = (props) => <Arc percent={useEasedNumber(use(Percent))} {...props} />;

/** A circle filled clockwise from the top, around its `children`. */
export default function Ring({
  percent,
  size,
  thickness,
  color,
  trackColor,
  trackThickness = thickness,
  isTrackDotted,
  isEased,
  children,
}) {
  const centre = size / 2;
  const radius = centre - thickness / 2;
  const length = 2 * Math.PI * radius;
  const circle = { cx: centre, cy: centre, r: radius, fill: 'none', strokeLinecap: 'round' };
  const Filling = isEased ? EasedArc : SteadyArc;

  return (
    <Percent value={percent}>
      <View className="items-center justify-center" style={{ width: size, height: size }}>
        <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
          <Circle
            {...circle}
            stroke={trackColor}
            strokeWidth={trackThickness}
            strokeDasharray={isTrackDotted ? [0.1, length / 20 - 0.1] : undefined}
          />
          <Filling
            {...circle}
            length={length}
            stroke={color}
            strokeWidth={thickness}
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        </Svg>
        {children}
      </View>
    </Percent>
  );
}
