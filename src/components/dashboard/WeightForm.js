import useForm from '../../hooks/useForm';
import useLocale from '../../hooks/useLocale';
import useToday from '../../hooks/useToday';
import { saveWeight } from '../../services/weights';
import DateTimeField from '../common/form/DateTimeField';
import Form from '../common/form/Form';
import NumberField from '../common/form/NumberField';

export default function WeightForm({ entry }) {
  const { t, format } = useLocale();
  const today = useToday();
  const draft = { date: entry?.date ?? today, kg: format.editable(entry?.kg ?? null) };
  const form = useForm(draft, (typed) => saveWeight(typed, entry?.id));

  return (
    <Form form={form}>
      <DateTimeField
        mode="date"
        label={t('common.date')}
        hint={!entry && t('weight.onePerDay')}
        {...form.field('date')}
      />
      <NumberField isDecimal autoFocus label={t('weight.field')} {...form.field('kg')} />
    </Form>
  );
}
