import { View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import { useMoment } from '../../store/moment';
import { capitalize } from '../../utils/text';
import Pill from '../common/Pill';
import Text from '../common/Text';
import { describeInstant } from '../reminders/describe';

/** An event that another app made, which this one never changes. */
export default function PhoneEventDetails({ occurrence }) {
  const locale = useLocale();
  const { t, format } = locale;
  const moment = useMoment();
  const { allDay, firstDay, lastDay, startsAt, endsAt } = occurrence;

  const ends = allDay
    ? [firstDay, lastDay].map((day) => format.dayFrom(moment.today, day))
    : [startsAt, endsAt].map((instant) => describeInstant(instant, moment, locale));

  return (
    <View className="items-start gap-3 pb-2">
      <Pill icon="phone-portrait-outline" tone="good" text={capitalize(t('calendar.onPhone'))} />
      <Text variant="input">{capitalize([...new Set(ends)].join(' – '))}</Text>
      <Text tone="muted">{t('calendar.readOnly')}</Text>
    </View>
  );
}
