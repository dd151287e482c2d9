import useLocale from '../../../hooks/useLocale';
import useToday from '../../../hooks/useToday';
import { mondayOf, sundayOf } from '../../../utils/days';
import Card from '../Card';
import Stepper from '../Stepper';

/** Names the week of `monday`, which is the one on screen, and steers `week`, from `useChosenWeek`. */
export default function WeekPicker({ monday, week }) {
  const { format } = useLocale();
  const today = useToday();
  const title = `${format.day(monday, 'short')} – ${format.dayFrom(today, sundayOf(monday), 'short')}`;
  return (
    <Card className="px-1">
      <Stepper
        unit="week"
        title={title}
        spokenTitle={title}
        day={monday}
        isOnToday={monday === mondayOf(today)}
        onStep={week.step}
        onChoose={week.choose}
      />
    </Card>
  );
}
