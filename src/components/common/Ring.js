import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import useEasedNumber from '../../hooks/useEasedNumber';

// The round ends of an empty arc would show as a dot.
const Arc = ({ percent, length, ...circle }) => (
  <Circle
    {...circle}
    strokeDasharray={[(length * percent) / 100, length]}
    strokeOpacity={Math.sign(percent)}
  />
);

const EasedArc = ({ percent, ...props }) => <Arc percent={useEasedNumber(percent)} {...props} />;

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
  const Filling = isEased ? EasedArc : Arc;

  return (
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
          percent={percent}
          length={length}
          stroke={color}
          strokeWidth={thickness}
          transform={`rotate(-90 ${centre} ${centre})`}
        />
      </Svg>
      {children}
    </View>
  );
}
