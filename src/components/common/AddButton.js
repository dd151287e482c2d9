import Icon from './Icon';
import Touchable from './Touchable';

export default function AddButton({ label, onPress }) {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      className="absolute bottom-4 right-4 h-16 w-16 items-center justify-center rounded-full bg-solid shadow-float"
    >
      <Icon name="add" size={30} tone="white" />
    </Touchable>
  );
}
