import Text from './Text';
import Touchable from './Touchable';

export default function Chip({ title, isChosen, className = '', ...props }) {
  const colors = isChosen ? 'border-accent bg-accent' : 'border-line bg-surface';
  return (
    <Touchable
      label={title}
      className={`min-h-11 min-w-11 max-w-full items-center justify-center rounded-full border px-3.5 ${colors} ${props.disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    >
      <Text variant="strong" tone={isChosen ? 'surface' : 'body'}>
        {title}
      </Text>
    </Touchable>
  );
}
