import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import useEasedNumber from '../../hooks/useEasedNumber';

const Arc = ({ percent, length, ...circle }) =>
  percent > 0 && <Circle {...circle} strokeDasharray={[(length * percent) / 100, length]} />;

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
      <View aria-hidden className="absolute">
        <Svg width={size} height={size}>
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
      </View>
      {children}
    </View>
  );
}
