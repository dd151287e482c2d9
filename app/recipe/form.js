import EditorScreen from '../../src/components/common/form/EditorScreen';
import RecipeForm from '../../src/components/menu/RecipeForm';
import { readRecipe } from '../../src/services/recipes';

export default function RecipeFormRoute() {
  return (
    <EditorScreen module="recipes" query={readRecipe}>
      {(recipe) => <RecipeForm recipe={recipe} />}
    </EditorScreen>
  );
}
