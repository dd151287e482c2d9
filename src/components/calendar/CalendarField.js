import useLocale from '../../hooks/useLocale';
import { usePhoneCalendar } from '../../store/phoneCalendar';
import ChoiceField from '../common/form/ChoiceField';

export default function CalendarField({ savedId, ...field }) {
  const { t } = useLocale();
  const calendars = usePhoneCalendar((phone) => phone.calendars);
  const writableIds = calendars.filter(({ isWritable }) => isWritable).map(({ id }) => id);
  const titleOf = (id) =>
    calendars.find((calendar) => calendar.id === id)?.title ?? t('calendar.phoneCalendar');
  return (
    <ChoiceField
      label={t('calendar.target')}
      options={[...new Set([null, savedId, ...writableIds])]}
      titleOf={(id) => (id === null ? t('calendar.appOnly') : titleOf(id))}
      {...field}
    />
  );
}
