import Icon from './Icon';
import Touchable from './Touchable';

export default function AddButton({ label, onPress }) {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      className="absolute bottom-4 right-4 h-14 w-14 items-center justify-center rounded-full bg-body shadow-float"
    >
      <Icon name="add" size={30} tone="surface" />
    </Touchable>
  );
}
