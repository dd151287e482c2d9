import { View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import { openForm } from '../../services/navigation';
import { openSheet } from '../../store/overlays';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import PhoneEventDetails from './PhoneEventDetails';

/** An occurrence on one day of the grid. `when` words that day's part of it. */
export default function EventBlock({ occurrence, day, when, lines, className = '', style }) {
  const { t, format } = useLocale();
  const { eventId, isOnPhone } = occurrence;
  const title = occurrence.title || t('calendar.untitled');

  function open() {
    if (eventId) openForm('event', { id: eventId });
    else openSheet(title, <PhoneEventDetails occurrence={occurrence} />);
  }

  const colors = isOnPhone ? 'border-good bg-good-tint' : 'border-accent bg-accent-tint';
  return (
    <Touchable
      label={[title, format.weekday(day), when, isOnPhone && t('calendar.onPhone')]
        .filter(Boolean)
        .join(', ')}
      onPress={open}
      className={`overflow-hidden rounded-md border px-0.5 py-px ${colors} ${className}`}
      style={style}
    >
      {isOnPhone && (
        <View className="h-4 w-4 items-center justify-center rounded-full bg-good">
          <Icon name="phone-portrait" size={10} tone="surface" />
        </View>
      )}
      <Text variant="meta" numberOfLines={lines} maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
    </Touchable>
  );
}
