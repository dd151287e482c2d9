import useLocale from '../../hooks/useLocale';
import { switchCalendarSync } from '../../services/calendar/sync';
import { attempt } from '../../services/failures';
import { usePhoneCalendar } from '../../store/phoneCalendar';
import ConnectionBanner from '../calendar/ConnectionBanner';
import Section from '../common/Section';
import CalendarSyncSwitch from './CalendarSyncSwitch';

export default function CalendarSettings({ profile }) {
  const { t } = useLocale();
  const isDenied = usePhoneCalendar((phone) => phone.status === 'denied');
  return (
    <Section title={t('tabs.calendar')}>
      <CalendarSyncSwitch
        value={profile.calendarSync}
        onChange={(isOn) => attempt(switchCalendarSync(isOn))}
      />
      {isDenied && <ConnectionBanner />}
    </Section>
  );
}
