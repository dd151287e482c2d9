import { View } from 'react-native';
import useForm from '../../hooks/useForm';
import useLocale from '../../hooks/useLocale';
import { saveRecipe } from '../../services/recipes';
import Form from '../common/form/Form';
import NumberField from '../common/form/NumberField';
import RowsField from '../common/form/RowsField';
import TextField from '../common/form/TextField';
import ingredientRows from './ingredientRows';

const BLANK_RECIPE = { name: '', baseServings: '2', kcalPerServing: '', ingredients: [] };

const toDraft = (recipe, { editable }) => ({
  name: recipe.name,
  baseServings: editable(recipe.baseServings),
  kcalPerServing: editable(recipe.kcalPerServing),
  ingredients: recipe.ingredients.map((ingredient) => ({
    ...ingredient,
    quantity: editable(ingredient.quantity),
  })),
});

export default function RecipeForm({ recipe }) {
  const { t, format } = useLocale();
  const form = useForm(recipe ? toDraft(recipe, format) : BLANK_RECIPE, (draft) =>
    saveRecipe(draft, recipe?.id),
  );

  return (
    <Form form={form}>
      <TextField label={t('common.name')} autoFocus={!recipe} {...form.field('name')} />
      <View className="flex-row gap-3">
        <NumberField label={t('recipes.baseServings')} {...form.field('baseServings')} className="flex-1" />
        <NumberField label={t('recipes.kcal')} {...form.field('kcalPerServing')} className="flex-1" />
      </View>
      <RowsField form={form} layout={ingredientRows} />
    </Form>
  );
}
