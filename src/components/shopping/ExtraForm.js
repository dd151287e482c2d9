import { View } from 'react-native';
import useForm from '../../hooks/useForm';
import useLocale from '../../hooks/useLocale';
import { addExtra } from '../../services/shopping';
import Button from '../common/Button';
import NumberField from '../common/form/NumberField';
import TextField from '../common/form/TextField';

const BLANK_EXTRA = { name: '', quantity: '' };

export default function ExtraForm({ monday }) {
  const { t } = useLocale();
  const form = useForm(BLANK_EXTRA, (draft) => addExtra(draft, monday));
  const startOver = () => form.startOver(BLANK_EXTRA, 'name');
  const add = () => (form.isStartedOver ? startOver() : form.submit(startOver));

  return (
    <View className="gap-2">
      <View className="flex-row gap-3">
        <TextField
          label={t('shopping.item')}
          {...form.field('name')}
          submitBehavior="submit"
          onSubmitEditing={add}
          className="flex-2"
        />
        <NumberField
          isDecimal
          label={t('common.quantity')}
          {...form.field('quantity')}
          onSubmitEditing={add}
          className="flex-1"
        />
      </View>
      <Button kind="soft" icon="add" title={t('shopping.addItem')} onPress={add} />
    </View>
  );
}
