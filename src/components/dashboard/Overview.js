import { ScrollView } from 'react-native';
import useLocale from '../../hooks/useLocale';
import Section from '../common/Section';
import WeekPicker from '../common/week/WeekPicker';
import BalanceChart from './BalanceChart';
import TodayCalories from './TodayCalories';
import WeekAverages from './WeekAverages';
import WeightGoal from './WeightGoal';

export default function Overview({
  monday,
  week,
  profile,
  days,
  averages,
  todaysFigures,
  todaysMeals,
  latestWeight,
}) {
  const { t } = useLocale();
  return (
    <ScrollView contentContainerClassName="gap-2 px-4 pb-6">
      <TodayCalories figures={todaysFigures} meals={todaysMeals} />
      <WeightGoal profile={profile} latest={latestWeight} />
      <WeekPicker monday={monday} week={week} />
      <Section title={t('dashboard.chart')}>
        <BalanceChart days={days} />
      </Section>
      <Section title={t('dashboard.averagesTitle')}>
        <WeekAverages averages={averages} />
      </Section>
    </ScrollView>
  );
}
