import { View } from 'react-native';
import CheckMark from './CheckMark';
import Text from './Text';
import Touchable from './Touchable';

/** A row that is one checkbox. `children` go under its title, and `trailing` at its end. */
export default function CheckRow({
  title,
  label = title,
  isChecked,
  className = '',
  trailing,
  children,
  ...props
}) {
  const titleText = (
    <Text
      variant="item"
      tone={isChecked ? 'muted' : 'body'}
      className={`${children ? '' : 'flex-1'} ${isChecked ? 'line-through' : ''}`}
    >
      {title}
    </Text>
  );
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      className={`min-h-12 flex-row items-center gap-3 py-2 ${className}`}
      {...props}
    >
      <CheckMark isChecked={isChecked} />
      {children ? (
        <View className="flex-1 gap-0.5">
          {titleText}
          {children}
        </View>
      ) : (
        titleText
      )}
      {trailing}
    </Touchable>
  );
}
