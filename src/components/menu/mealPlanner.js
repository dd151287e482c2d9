import { clearMeal } from '../../services/meals';
import { MEAL_SLOTS } from '../../utils/rules/calories';
import MealForm from './MealForm';

export default { slots: MEAL_SLOTS, Form: MealForm, clear: clearMeal };
