import { View } from 'react-native';
import Icon from './Icon';

export default function IconDisc({ icon, tone = 'accent' }) {
  const tint = tone === 'danger' ? 'bg-danger-tint' : 'bg-accent-tint';
  return (
    <View className={`h-16 w-16 items-center justify-center rounded-full ${tint}`}>
      <Icon name={icon} size={28} tone={tone} />
    </View>
  );
}
