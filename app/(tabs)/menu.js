import WeekScreen from '../../src/components/common/week/WeekScreen';
import MenuWeek from '../../src/components/menu/MenuWeek';
import { readMenu } from '../../src/services/meals';

export default function MenuRoute() {
  return <WeekScreen tab="menu" query={readMenu} Content={MenuWeek} />;
}
