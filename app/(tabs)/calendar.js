import CalendarWeek from '../../src/components/calendar/CalendarWeek';
import WeekScreen from '../../src/components/common/week/WeekScreen';
import { readCalendarWeek } from '../../src/services/calendar/weeks';

export default function CalendarRoute() {
  return <WeekScreen tab="calendar" query={readCalendarWeek} Content={CalendarWeek} />;
}
