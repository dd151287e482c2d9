import { router } from 'expo-router';
import useLocale from '../../hooks/useLocale';
import useObstacle from '../../hooks/useObstacle';
import useToday from '../../hooks/useToday';
import { attempt } from '../../services/failures';
import { toggleSessionDone } from '../../services/sessions';
import Button from '../common/Button';
import CheckMark from '../common/CheckMark';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import SlotGrid from '../common/week/SlotGrid';
import WeekPicker from '../common/week/WeekPicker';
import ObstacleNotice from '../reminders/ObstacleNotice';
import sportPlanner from './sportPlanner';

function DoneBox({ cell }) {
  const { t } = useLocale();
  const today = useToday();
  const { id, done } = cell.plan;
  if (cell.date > today && !done) return null;
  return (
    <Touchable
      role="checkbox"
      label={t('sport.cellDone', { cell: cell.name })}
      aria-checked={done}
      onPress={() => attempt(toggleSessionDone(id))}
      className="min-h-11 flex-row items-center gap-2 border-t border-line px-3"
    >
      <CheckMark isChecked={done} />
      <Text variant="label" tone={done ? 'good' : 'muted'} className="flex-1">
        {t(done ? 'sport.done' : 'sport.toDo')}
      </Text>
    </Touchable>
  );
}

export default function SportWeek({ monday, sessions, week }) {
  const { t } = useLocale();
  const obstacle = useObstacle(['sport']);

  const header = (
    <>
      <WeekPicker monday={monday} week={week} />
      <ObstacleNotice obstacle={obstacle} />
      <Button
        kind="soft"
        icon="barbell-outline"
        title={t('workouts.title')}
        onPress={() => router.navigate('/workout')}
      />
    </>
  );
  const detailOf = ({ done, kcalBurned, durationMin }) =>
    done ? t('common.kcal', { kcal: kcalBurned }) : t('sport.minutes', { minutes: durationMin });

  return (
    <SlotGrid
      monday={monday}
      planner={sportPlanner}
      plans={sessions}
      header={header}
      detailOf={detailOf}
      accessoryFor={(cell) => <DoneBox cell={cell} />}
    />
  );
}
