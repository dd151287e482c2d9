// In a browser Animated redraws through React on every frame, and CSS does not.
import { StyleSheet, View } from 'react-native';
import { useAccessibility } from '../../store/accessibility';

const { pop } = StyleSheet.create({
  pop: { animationKeyframes: { from: { transform: 'scale(0.5)' } }, animationDuration: '200ms' },
});

export default function PopIn(props) {
  return <View style={useAccessibility(({ reducesMotion }) => !reducesMotion) && pop} {...props} />;
}
