import { View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import { attempt } from '../../services/failures';
import { toggleEaten } from '../../services/meals';
import { MEAL_SLOTS } from '../../utils/rules/calories';
import Card from '../common/Card';
import CheckRow from '../common/CheckRow';
import LeadCard from '../common/LeadCard';
import Text from '../common/Text';
import Figure from './Figure';

const FIGURES = ['planned', 'eaten', 'burned', 'target'];

function MealRow({ meal }) {
  const { t } = useLocale();
  const kcal = t('common.kcal', { kcal: meal.kcalPerServing });
  return (
    <CheckRow
      title={meal.name}
      label={`${t(`dashboard.mealEaten.${meal.slot}`)}, ${meal.name}, ${kcal}`}
      isChecked={meal.eaten}
      onPress={() => attempt(toggleEaten(meal.id))}
    >
      <Text variant="note" tone="muted">
        {t(`slots.${meal.slot}.title`)} · {kcal}
      </Text>
    </CheckRow>
  );
}

export default function TodayCalories({ figures, meals }) {
  const { t, format } = useLocale();
  const inOrder = MEAL_SLOTS.flatMap((slot) => meals.filter((meal) => meal.slot === slot));

  return (
    <>
      <LeadCard className="gap-3">
        <Figure
          isOnLeadCard
          variant="figure"
          label={t('dashboard.balance')}
          value={t('common.kcal', { kcal: format.signed(figures.balance) })}
          note={t(figures.isLogged ? 'dashboard.formula' : 'dashboard.nothingYet')}
        />
        <View className="flex-row flex-wrap gap-y-2">
          {FIGURES.map((name) => (
            <Figure
              key={name}
              isOnLeadCard
              label={t(`dashboard.figures.${name}`)}
              value={t('common.kcal', { kcal: figures[name] })}
              className="w-1/2"
            />
          ))}
        </View>
      </LeadCard>
      <Card className="px-4 py-2">
        {inOrder.map((meal) => (
          <MealRow key={meal.id} meal={meal} />
        ))}
        <Text variant="note" tone="muted" className="py-2">
          {t('dashboard.onlyPlanned')}
        </Text>
      </Card>
    </>
  );
}
