import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import useColors from '../../hooks/useColors';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export default function LeadCard({ isCompact = false, className = '', children }) {
  const { night, plum } = useColors();
  return (
    <View className={`overflow-hidden rounded-lead bg-night ${isCompact ? 'p-2' : 'p-5'} ${className}`}>
      <LinearGradient
        colors={[night, plum]}
        start={TOP_LEFT}
        end={BOTTOM_RIGHT}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
