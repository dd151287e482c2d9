import AddButton from '../../src/components/common/AddButton';
import Loaded from '../../src/components/common/Loaded';
import Screen from '../../src/components/common/Screen';
import DayTasks from '../../src/components/tasks/DayTasks';
import useChosenDay from '../../src/hooks/useChosenDay';
import useLiveQuery from '../../src/hooks/useLiveQuery';
import useLocale from '../../src/hooks/useLocale';
import useToday from '../../src/hooks/useToday';
import { openForm } from '../../src/services/navigation';
import { readDay } from '../../src/services/tasks';
import { addDays } from '../../src/utils/days';

export default function TodayRoute() {
  const { t } = useLocale();
  const [day, chooseDay] = useChosenDay();
  const today = useToday();
  const result = useLiveQuery(readDay, day, today);

  const step = (days) => chooseDay(addDays(day, days));
  const addTask = () => openForm('task', day === today ? {} : { date: day });

  return (
    <Screen isTab title={t('tabs.index')}>
      <Loaded result={result}>
        {(overview) => <DayTasks {...overview} onStep={step} onChoose={chooseDay} onAdd={addTask} />}
      </Loaded>
      <AddButton label={t('tasks.add')} onPress={addTask} />
    </Screen>
  );
}
