import { View } from 'react-native';
import Icon from './Icon';
import Text from './Text';

export const TINTS = {
  accent: 'bg-accent-tint',
  good: 'bg-good-tint',
  warm: 'bg-warm-tint',
  danger: 'bg-danger-tint',
  white: 'bg-veil',
};

export default function Pill({ text, icon, tone = 'accent' }) {
  return (
    <View className={`shrink flex-row items-center gap-1 rounded-full px-2 py-0.5 ${TINTS[tone]}`}>
      {icon && <Icon name={icon} size={12} tone={tone === 'white' ? 'glow' : tone} />}
      <Text variant="label" tone={tone} className="shrink">
        {text}
      </Text>
    </View>
  );
}
