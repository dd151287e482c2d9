import Ionicons from '@expo/vector-icons/Ionicons';
import { Text } from 'react-native';
import { TONES } from './Text';

// The glyph is drawn directly, because the library's component overrides a colour given by class.
export default function Icon({ name, size = 22, tone = 'body' }) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      className={`select-none ${TONES[tone]}`}
      style={{ fontFamily: Ionicons.getFontFamily(), fontSize: size }}
    >
      {String.fromCodePoint(Ionicons.glyphMap[name])}
    </Text>
  );
}
