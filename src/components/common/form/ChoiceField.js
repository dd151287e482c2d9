import { View } from 'react-native';
import Chip from '../Chip';
import Field from './Field';

/** One of `options`, as chips. `titleOf(option)` words each; `isLocked` disables all but the chosen one. */
export default function ChoiceField({ options, titleOf, value, onChange, isLocked = false, ...field }) {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={String(option)}
            role="radio"
            aria-checked={option === value}
            title={titleOf(option)}
            isChosen={option === value}
            disabled={isLocked && option !== value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </Field>
  );
}
