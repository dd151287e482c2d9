import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

/** A circle filled clockwise from the top, around its `children`. */
export default function Ring({
  percent,
  size,
  thickness,
  color,
  trackColor,
  trackThickness = thickness,
  isTrackDotted,
  children,
}) {
  const centre = size / 2;
  const radius = centre - thickness / 2;
  const length = 2 * Math.PI * radius;
  const circle = { cx: centre, cy: centre, r: radius, fill: 'none', strokeLinecap: 'round' };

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
          {percent > 0 && (
            <Circle
              {...circle}
              stroke={color}
              strokeWidth={thickness}
              strokeDasharray={[(length * percent) / 100, length]}
              transform={`rotate(-90 ${centre} ${centre})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
