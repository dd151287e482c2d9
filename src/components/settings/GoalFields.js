import { View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import { GOAL_TYPES } from '../../utils/rules/weight';
import ChoiceField from '../common/form/ChoiceField';
import NumberField from '../common/form/NumberField';

export default function GoalFields({ form }) {
  const { t } = useLocale();
  return (
    <>
      <ChoiceField
        label={t('goal.type')}
        options={GOAL_TYPES}
        titleOf={(type) => t(`goal.types.${type}`)}
        {...form.field('goalType')}
      />
      <NumberField label={t('goal.kcal')} {...form.field('dailyKcalTarget')} />
      <View className="flex-row gap-3">
        <NumberField isDecimal label={t('goal.start')} {...form.field('startWeightKg')} className="flex-1" />
        <NumberField
          isDecimal
          label={t('goal.target')}
          {...form.field('targetWeightKg')}
          className="flex-1"
        />
      </View>
      <NumberField label={t('goal.people')} hint={t('goal.peopleHint')} {...form.field('defaultPeople')} />
    </>
  );
}
