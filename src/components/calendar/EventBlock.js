import { createContext, use } from 'react';
import { Animated, View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { openEvent, titleOf } from './openEvent';

const MAX_WORDS = 8;

/** What the grid's parts share: { isOneDay, showDay(day), onSaved(draft) }. */
export const GridContext = createContext(null);

const Line = (props) => <Text variant="meta" numberOfLines={1} maxFontSizeMultiplier={1.2} {...props} />;

/** Each piece is a text of one line, so a word that is too long is cut short and never broken. */
function piecesOf(title, { isOneDay, sharesWidth, isShort }) {
  const words = title.match(/\S+\s*/g);
  if (isOneDay) return isShort ? [title] : words;
  return words.slice(0, sharesWidth ? 1 : MAX_WORDS);
}

function Caption({ pieces, when, isOnPhone, isWide }) {
  return (
    <View className={`flex-row flex-wrap items-center gap-x-0.75 ${isWide ? 'px-1.5' : 'pl-0.5'}`}>
      {isOnPhone && <Icon name="phone-portrait" size={11} tone="good" />}
      {pieces.map((piece, index) => (
        <Line key={index} variant={isWide ? 'metaStrong' : 'meta'}>
          {piece}
        </Line>
      ))}
      {isWide && when && <Line>{when}</Line>}
    </View>
  );
}

/** An occurrence on one day. `when` words that day's part of it, and `captionShift` moves its words down. */
export default function EventBlock({
  occurrence,
  day,
  when,
  sharesWidth,
  isShort,
  captionShift,
  className,
  style,
}) {
  const { t, format } = useLocale();
  const { isOneDay, showDay, onSaved } = use(GridContext);
  const { isOnPhone } = occurrence;
  const title = titleOf(occurrence, t);
  const caption = (
    <Caption
      pieces={piecesOf(title, { isOneDay, sharesWidth, isShort })}
      when={!occurrence.allDay && when}
      isOnPhone={isOnPhone}
      isWide={isOneDay}
    />
  );

  const colors = isOnPhone ? 'border-good bg-good-tint' : 'border-accent bg-accent-tint';
  return (
    <Touchable
      label={[title, format.weekday(day), when, isOnPhone && t('calendar.onPhone')]
        .filter(Boolean)
        .join(', ')}
      onPress={() => (sharesWidth && !isOneDay ? showDay(day) : openEvent(occurrence, onSaved))}
      className={`overflow-hidden rounded-sm border-l-2 ${colors} ${className}`}
      style={style}
    >
      {captionShift ? (
        <Animated.View style={{ transform: [{ translateY: captionShift }] }}>{caption}</Animated.View>
      ) : (
        caption
      )}
    </Touchable>
  );
}
