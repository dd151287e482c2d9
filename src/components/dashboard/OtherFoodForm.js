import useForm from '../../hooks/useForm';
import useLiveQuery from '../../hooks/useLiveQuery';
import useLocale from '../../hooks/useLocale';
import useToday from '../../hooks/useToday';
import { readOtherFood, saveOtherFood } from '../../services/otherFood';
import DateTimeField from '../common/form/DateTimeField';
import Form from '../common/form/Form';
import NumberField from '../common/form/NumberField';
import Loaded from '../common/Loaded';

/** The draft has a `kcal` only once it is typed. Until then the field shows what the chosen day holds. */
export default function OtherFoodForm() {
  const { t, format } = useLocale();
  const form = useForm({ date: useToday(), more: '' }, saveOtherFood);
  const result = useLiveQuery(readOtherFood, form.draft.date);

  // A total that was typed for one day must not replace another's. If it was a first entry, it is added there.
  function changeDate(date, stored) {
    const { kcal = '', more } = form.draft;
    form.change({ date, kcal: undefined, more: more === '' && stored.kcal === null ? kcal : more });
  }

  return (
    <Loaded result={result}>
      {(stored) => (
        <Form form={form}>
          <DateTimeField
            mode="date"
            label={t('common.date')}
            {...form.field('date')}
            onChange={(date) => changeDate(date, stored)}
          />
          <NumberField
            label={t('otherFood.field')}
            hint={t('otherFood.hint')}
            autoFocus={stored.kcal === null}
            {...form.field('kcal')}
            value={form.draft.kcal ?? format.editable(stored.kcal)}
          />
          <NumberField label={t('otherFood.more')} autoFocus={stored.kcal !== null} {...form.field('more')} />
        </Form>
      )}
    </Loaded>
  );
}
