import { router, useNavigation } from 'expo-router';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import useChosenDay from '../../hooks/useChosenDay';
import useLiveQuery from '../../hooks/useLiveQuery';
import useLiveStore from '../../hooks/useLiveStore';
import useLocale from '../../hooks/useLocale';
import useToday from '../../hooks/useToday';
import useZone from '../../hooks/useZone';
import { readAgenda } from '../../services/agenda';
import { openForm } from '../../services/navigation';
import { readDay, readDoneOnArrival, readTicks } from '../../services/tasks/days';
import { readStreakBefore } from '../../services/tasks/streak';
import { readMoment } from '../../store/moment';
import { addDays } from '../../utils/days';
import { capitalize } from '../../utils/text';
import AddButton from '../common/AddButton';
import tellWhereSaved from '../common/form/tellWhereSaved';
import IconButton from '../common/IconButton';
import Loaded from '../common/Loaded';
import Screen from '../common/Screen';
import TodayButton from '../common/TodayButton';
import { DayStore } from './useDay';
import WholeDay from './WholeDay';

const QUERIES = [readDay, readTicks, readDoneOnArrival, readAgenda];

const withDateOnly = (result) => ({ ...result, data: result.data?.day });

export default function TodayScreen() {
  const { t, format } = useLocale();
  const navigation = useNavigation();
  const [day, chooseDay] = useChosenDay();
  const today = useToday();
  const store = useLiveStore(QUERIES, day, { today, zone: useZone() });
  const result = useStore(store, useShallow(withDateOnly));
  // Its cost grows with its length, so it is read last, and not again for another day or for today's ticks.
  const streakBefore = useLiveQuery(readStreakBefore, today).data;
  const dayInView = result.data ?? day;

  function reveal(saved) {
    // The form may have stayed open over midnight, and today moved on beneath it.
    if (saved.date === (day === today ? readMoment().today : day)) navigation.setParams({ task: saved.id });
    else tellWhereSaved('/', { date: saved.date, task: saved.id });
  }

  const step = (days) => chooseDay(addDays(day, days));
  const addTask = () => openForm('task', day === today ? {} : { date: day }, reveal);

  const actions = (
    <>
      {dayInView !== today && <TodayButton unit="day" onChoose={chooseDay} />}
      <IconButton
        icon="search-outline"
        label={t('tasks.upcomingAndSearch')}
        onPress={() => router.navigate('/task/upcoming')}
        className="bg-surface"
      />
    </>
  );

  return (
    <Screen isTab title={capitalize(format.relativeDay(today, dayInView))} actions={actions}>
      <DayStore value={store}>
        <Loaded result={result}>
          {() => (
            <WholeDay
              day={dayInView}
              streakBefore={streakBefore}
              onStep={step}
              onChoose={chooseDay}
              onAdd={addTask}
            />
          )}
        </Loaded>
      </DayStore>
      <AddButton label={t('tasks.add')} onPress={addTask} />
    </Screen>
  );
}
