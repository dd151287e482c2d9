import { View } from 'react-native';
import useForm from '../../hooks/useForm';
import useLocale from '../../hooks/useLocale';
import { addExtra, addExtras } from '../../services/extras';
import { listItems } from '../../utils/text';
import Button from '../common/Button';
import ListField from '../common/form/ListField';
import ListOffer from '../common/form/ListOffer';
import TextField from '../common/form/TextField';

const BLANK_EXTRA = { name: '', quantity: '', splitsLines: true };

const namesIn = ({ name, splitsLines }) => (splitsLines ? listItems(name) : null);

const save = (draft) => (namesIn(draft) ? addExtras(namesIn(draft)) : addExtra(draft));

export default function ExtraForm() {
  const { t } = useLocale();
  const form = useForm(BLANK_EXTRA, save);
  const names = namesIn(form.draft);
  const startOver = () => form.startOver(BLANK_EXTRA, 'name');
  const add = () => (form.isStartedOver ? startOver() : form.submit(startOver));

  return (
    <View className="gap-2">
      <View className="flex-row gap-3">
        <ListField label={t('shopping.item')} onSubmit={add} {...form.field('name')} className="flex-2" />
        {!names && (
          <TextField
            label={t('common.quantity')}
            placeholder="2 kg"
            autoCapitalize="none"
            onSubmitEditing={add}
            {...form.field('quantity')}
            className="flex-1"
          />
        )}
      </View>
      {names ? (
        <ListOffer
          items={names}
          label={t('shopping.addMany', { number: names.length })}
          onAccept={add}
          onDecline={() => form.change({ splitsLines: false })}
        />
      ) : (
        <Button kind="soft" icon="add" title={t('shopping.addItem')} onPress={add} />
      )}
    </View>
  );
}
