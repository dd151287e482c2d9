import { View } from 'react-native';
import Chip from './Chip';

export default function SegmentTabs({ options, titleOf, value, onChange }) {
  return (
    <View role="tablist" className="flex-row gap-2">
      {options.map((option) => (
        <Chip
          key={option}
          role="tab"
          aria-selected={option === value}
          title={titleOf(option)}
          isChosen={option === value}
          onPress={() => onChange(option)}
          className="flex-1"
        />
      ))}
    </View>
  );
}
