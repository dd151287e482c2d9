import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, tone, className = '', ...props }) {
  return (
    <Touchable className={`h-11 w-11 items-center justify-center rounded-full ${className}`} {...props}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}
