import { View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import { attempt } from '../../services/failures';
import { toggleEaten } from '../../services/meals';
import { openForm } from '../../services/navigation';
import Card from '../common/Card';
import CheckRow from '../common/CheckRow';
import Icon from '../common/Icon';
import LeadCard from '../common/LeadCard';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import Figure from './Figure';

const FIGURES = ['planned', 'eaten', 'burned', 'target'];

function MealRow({ meal }) {
  const { t } = useLocale();
  const kcal = t('common.kcal', { kcal: meal.kcal });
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

function OtherFoodRow({ kcal }) {
  const { t } = useLocale();
  const title = t('otherFood.title');
  const detail = kcal > 0 ? t('common.kcal', { kcal }) : t('otherFood.examples');
  return (
    <Touchable
      label={`${title}, ${detail}`}
      onPress={() => openForm('food')}
      className="min-h-12 flex-row items-center gap-3 py-2"
    >
      <Icon name="add-circle-outline" size={24} tone="accent" />
      <View className="flex-1 gap-0.5">
        <Text variant="item">{title}</Text>
        <Text variant="note" tone="muted">
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

export default function TodayCalories({ figures, meals }) {
  const { t, format } = useLocale();

  return (
    <>
      <LeadCard className="gap-3">
        <Figure
          isOnLeadCard
          variant="figure"
          label={t('dashboard.balance')}
          value={t('common.kcal', { kcal: format.signed(figures.balance) })}
          note={t(figures.state === 'unknown' ? 'dashboard.nothingYet' : 'dashboard.formula')}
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
        {meals.map((meal) => (
          <MealRow key={meal.id} meal={meal} />
        ))}
        <OtherFoodRow kcal={figures.other} />
      </Card>
    </>
  );
}
