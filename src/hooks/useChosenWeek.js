import { addDays, mondayOf } from '../utils/days';
import useChosenDay from './useChosenDay';
import useToday from './useToday';

/** The chosen week's Monday, and ways to change it. The current week follows today into the next. */
export default function useChosenWeek() {
  const today = useToday();
  const [day, chooseDay] = useChosenDay();
  const monday = mondayOf(day);
  const choose = (chosen) => chooseDay(mondayOf(chosen) === mondayOf(today) ? today : chosen);
  return { monday, choose, step: (weeks) => choose(addDays(monday, 7 * weeks)) };
}
