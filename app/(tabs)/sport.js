import WeekScreen from '../../src/components/common/week/WeekScreen';
import SportWeek from '../../src/components/sport/SportWeek';
import { readSportWeek } from '../../src/services/sessions';

export default function SportRoute() {
  return <WeekScreen tab="sport" query={readSportWeek} Content={SportWeek} />;
}
