import { router } from 'expo-router';
import { View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import Button from '../common/Button';
import SlotGrid from '../common/week/SlotGrid';
import WeekPicker from '../common/week/WeekPicker';
import mealPlanner from './mealPlanner';

export default function MenuWeek({ monday, meals, defaultPeople, week }) {
  const { t } = useLocale();

  const header = (
    <>
      <WeekPicker monday={monday} week={week} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          kind="soft"
          icon="book-outline"
          title={t('recipes.title')}
          onPress={() => router.navigate('/recipe')}
          className="grow"
        />
        <Button
          kind="soft"
          icon="cart-outline"
          title={t('shopping.title')}
          onPress={() => router.navigate({ pathname: '/shopping', params: { date: monday } })}
          className="grow"
        />
      </View>
    </>
  );

  return (
    <SlotGrid
      monday={monday}
      planner={mealPlanner}
      defaults={{ defaultPeople }}
      plans={meals}
      header={header}
      detailOf={({ people, eaten }) => t(eaten ? 'menu.eatenByPeople' : 'menu.forPeople', { count: people })}
    />
  );
}
