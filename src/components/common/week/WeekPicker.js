import useLocale from '../../../hooks/useLocale';
import useToday from '../../../hooks/useToday';
import { mondayOf, sundayOf } from '../../../utils/days';
import Card from '../Card';
import openPicker from '../form/openPicker';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Text from '../Text';
import TodayButton from '../TodayButton';
import Touchable from '../Touchable';

/** Names the week of `monday`, which is the one on screen, and steers `week`, from `useChosenWeek`. */
export default function WeekPicker({ monday, week }) {
  const { t, format } = useLocale();
  const today = useToday();
  const title = t('stepper.week.choose');
  const days = `${format.day(monday, 'short')} – ${format.dayFrom(today, sundayOf(monday), 'short')}`;
  return (
    <Card className="flex-row items-center px-1">
      <IconButton icon="chevron-back" label={t('stepper.week.previous')} onPress={() => week.step(-1)} />
      <Touchable
        label={`${title}, ${days}`}
        onPress={() => openPicker({ mode: 'date', title, value: monday, onPick: week.choose })}
        className="min-h-11 flex-1 flex-row items-center justify-center gap-2"
      >
        <Icon name="calendar-outline" size={16} tone="accent" />
        <Text variant="strong" className="shrink text-center">
          {days}
        </Text>
      </Touchable>
      {monday !== mondayOf(today) && <TodayButton unit="week" onChoose={week.choose} />}
      <IconButton icon="chevron-forward" label={t('stepper.week.next')} onPress={() => week.step(1)} />
    </Card>
  );
}
