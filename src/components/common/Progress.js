import { View } from 'react-native';

/** Gives a drawing of a percentage its spoken name and value. */
export default function Progress({ label, percent, valueText, ...props }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={valueText}
      {...props}
    />
  );
}
