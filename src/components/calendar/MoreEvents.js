import { use } from 'react';
import useLocale from '../../hooks/useLocale';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { GridContext } from './EventBlock';

/** Stands in for events that the week has no room for, and leads to their day. */
export default function MoreEvents({ day, count, className, style }) {
  const { t, format } = useLocale();
  const { showDay } = use(GridContext);
  return (
    <Touchable
      label={t('calendar.more', { number: count, day: format.day(day, 'weekday') })}
      onPress={() => showDay(day)}
      className={`items-center py-1.5 ${className}`}
      style={style}
    >
      <Text variant="metaStrong" tone="accent" maxFontSizeMultiplier={1.2}>
        {format.signed(count)}
      </Text>
    </Touchable>
  );
}
