import { useRef } from 'react';
import { View } from 'react-native';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import Field from './Field';

const ROOM_BEFORE_CHOSEN = 180;

/**
 * One of `options`, as chips that wrap or, with `isOneRow`, scroll. `titleOf(option)` words each;
 * `isLocked` disables all but the chosen one.
 */
export default function ChoiceField({
  options,
  titleOf,
  value,
  onChange,
  isLocked = false,
  isOneRow = false,
  ...field
}) {
  const row = useRef(null);
  const showChosen = ({ nativeEvent }) =>
    row.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - ROOM_BEFORE_CHOSEN), animated: false });

  const group = {
    role: 'radiogroup',
    'aria-label': field.label,
    children: options.map((option) => (
      <Chip
        key={String(option)}
        role="radio"
        aria-checked={option === value}
        title={titleOf(option)}
        isChosen={option === value}
        disabled={isLocked && option !== value}
        onPress={() => onChange(option)}
        onLayout={isOneRow && option === value ? showChosen : undefined}
      />
    )),
  };

  return (
    <Field {...field}>
      {isOneRow ? <ChipRow ref={row} {...group} /> : <View className="flex-row flex-wrap gap-2" {...group} />}
    </Field>
  );
}
