import useActionLock from '../../hooks/useActionLock';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const KINDS = {
  main: { frame: 'min-h-14 bg-body px-6', tone: 'surface' },
  danger: { frame: 'min-h-14 bg-danger px-6', tone: 'surface' },
  outline: { frame: 'min-h-14 border border-edge px-4', tone: 'body' },
  soft: { frame: 'min-h-11 bg-accent-tint px-4', tone: 'accent' },
  text: { frame: 'min-h-11 min-w-11 px-3', tone: 'accent' },
  remove: { frame: 'min-h-11 bg-danger-tint px-4', tone: 'danger' },
};

/** `label` is for when the spoken name says more than the `title`. An async `onPress` runs once at a time. */
export default function Button({
  title,
  label = title,
  icon,
  kind = 'main',
  className = '',
  onPress,
  ...props
}) {
  const runLocked = useActionLock();
  const { frame, tone } = KINDS[kind];
  return (
    <Touchable
      label={label}
      onPress={() => runLocked(onPress)}
      className={`flex-row items-center justify-center gap-2 rounded-full py-2 ${frame} ${props.disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant="strong" tone={tone} className="shrink text-center">
        {title}
      </Text>
    </Touchable>
  );
}
