import { View } from 'react-native';
import Icon from './Icon';
import { TINTS } from './Pill';

export default function IconTile({ icon, tone }) {
  return (
    <View className={`h-6 w-6 items-center justify-center rounded-lg ${TINTS[tone]}`}>
      <Icon name={icon} size={15} tone={tone} />
    </View>
  );
}
