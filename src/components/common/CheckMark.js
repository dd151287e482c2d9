import { useState } from 'react';
import { View } from 'react-native';
import Icon from './Icon';
import PopIn from './PopIn';

/** The tick pops in when it is made, but not when an already ticked row appears. */
export default function CheckMark({ isChecked }) {
  const [wasUnchecked, setWasUnchecked] = useState(!isChecked);
  if (!isChecked && !wasUnchecked) setWasUnchecked(true);
  if (!isChecked) return <View className="h-6 w-6 rounded-full border-2 border-edge" />;

  const Disc = wasUnchecked ? PopIn : View;
  return (
    <Disc className="h-6 w-6 items-center justify-center rounded-full bg-good">
      <Icon name="checkmark" size={16} tone="surface" />
    </Disc>
  );
}
