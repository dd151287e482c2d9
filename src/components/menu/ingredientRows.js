import useLocale from '../../hooks/useLocale';
import { splitUnit } from '../../utils/numbers';
import { IS_ANDROID } from '../../utils/platform';
import { MAX_INGREDIENTS, unitNamed, UNITS } from '../../utils/rules/shopping';
import ChoiceField from '../common/form/ChoiceField';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

// A unit that is typed after the quantity wins, as it does when the recipe is saved.
const unitOf = ({ quantity, unit }) => unitNamed(splitUnit(quantity)[1]) ?? unit;

function ChosenUnit({ row, onPress }) {
  const { t } = useLocale();
  const unit = t(`units.${unitOf(row)}`);
  return (
    <Touchable
      label={`${t('recipes.ingredients.unit')}, ${unit}`}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center"
    >
      <Text variant="label" tone="accent" maxFontSizeMultiplier={1.2}>
        {unit}
      </Text>
    </Touchable>
  );
}

function UnitChoice({ row, onChange }) {
  const { t } = useLocale();
  return (
    <ChoiceField
      options={UNITS}
      titleOf={(unit) => t(`units.${unit}`)}
      value={unitOf(row)}
      onChange={(unit) => onChange({ ...row, unit, quantity: splitUnit(row.quantity)[0].trim() })}
    />
  );
}

export default {
  name: 'ingredients',
  scope: 'recipes.ingredients',
  blankRow: { name: '', quantity: '', unit: 'g' },
  max: MAX_INGREDIENTS,
  columns: [
    { name: 'name', className: 'flex-1' },
    // The decimal keypads have no "/" for a fraction.
    {
      name: 'quantity',
      className: 'w-20',
      keyboardType: IS_ANDROID ? 'phone-pad' : 'numbers-and-punctuation',
    },
  ],
  Suffix: ChosenUnit,
  Extra: UnitChoice,
};
