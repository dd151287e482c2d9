import useForm from '../../hooks/useForm';
import useLocale from '../../hooks/useLocale';
import useToday from '../../hooks/useToday';
import { planMeal } from '../../services/meals';
import NumberField from '../common/form/NumberField';
import SwitchRow from '../common/form/SwitchRow';
import SlotForm from '../common/week/SlotForm';
import recipeCatalogue from './recipeCatalogue';

export default function MealForm({ cell, onClear }) {
  const { t } = useLocale();
  const today = useToday();
  const { recipeId = null, people = cell.defaultPeople, eaten = false } = cell.plan ?? {};
  const form = useForm({ recipeId, people: String(people), eaten }, (draft) => planMeal(cell, draft));

  // Having eaten one dish says nothing about another.
  const chooseRecipe = (chosen) => form.change({ recipeId: chosen, eaten: chosen === recipeId && eaten });

  return (
    <SlotForm
      form={form}
      choice={{ ...form.field('recipeId'), onChange: chooseRecipe }}
      catalogue={recipeCatalogue}
      onClear={onClear}
    >
      <NumberField label={t('menu.people')} {...form.field('people')} />
      {cell.date === today && <SwitchRow label={t('menu.eaten')} {...form.field('eaten')} />}
    </SlotForm>
  );
}
