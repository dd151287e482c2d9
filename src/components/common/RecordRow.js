import useLocale from '../../hooks/useLocale';
import { IS_BROWSER } from '../../utils/platform';
import Card from './Card';
import IconButton from './IconButton';
import Text from './Text';
import Touchable from './Touchable';

// Or a browser lays out every row, in sight or not, each time a form above the list closes.
const LAZY_LAYOUT = IS_BROWSER && { contentVisibility: 'auto', containIntrinsicSize: 'auto 64px' };

/** A stored thing in a list: a tap opens it, and a button deletes it. */
export default function RecordRow({ name, detail, onOpen, onDelete }) {
  const { t } = useLocale();
  return (
    <Card className="flex-row items-center pr-1" style={LAZY_LAYOUT}>
      <Touchable
        label={`${name}, ${detail}`}
        onPress={onOpen}
        className="min-h-16 flex-1 justify-center py-2 pl-4"
      >
        <Text variant="item">{name}</Text>
        <Text tone="muted">{detail}</Text>
      </Touchable>
      <IconButton
        icon="trash-outline"
        tone="muted"
        label={t('common.deleteNamed', { name })}
        onPress={onDelete}
      />
    </Card>
  );
}
