import { View } from 'react-native';
import useForm from '../../hooks/useForm';
import useLocale from '../../hooks/useLocale';
import useToday from '../../hooks/useToday';
import { NOT_SAVED } from '../../services/failures';
import { planMeal } from '../../services/meals';
import NumberField from '../common/form/NumberField';
import SwitchRow from '../common/form/SwitchRow';
import { confirmReplace } from '../common/week/cells';
import SlotForm from '../common/week/SlotForm';
import recipeCatalogue from './recipeCatalogue';

async function saveCell(cell, draft) {
  const { plan } = cell;
  const erasesRecord = plan?.isHistory && plan.eaten && draft.recipeId !== null;
  return erasesRecord && !(await confirmReplace(plan, plan.kcal)) ? NOT_SAVED : planMeal(cell, draft);
}

export default function MealForm({ cell, draft, ...props }) {
  const { t } = useLocale();
  const today = useToday();
  const { recipeId = null, people = cell.defaultPeople, eaten = false } = cell.plan ?? {};
  const form = useForm(draft ?? { recipeId, people: String(people), eaten }, (typed) =>
    saveCell(cell, typed),
  );

  return (
    <SlotForm form={form} choiceName="recipeId" catalogue={recipeCatalogue} plan={cell.plan} {...props}>
      <View className="flex-row gap-6">
        <NumberField label={t('menu.people')} {...form.field('people')} className="flex-1" />
        {cell.date === today && (
          <View className="flex-1 pt-7">
            <SwitchRow label={t('menu.eaten')} {...form.field('eaten')} />
          </View>
        )}
      </View>
    </SlotForm>
  );
}
