import { ScrollView, View } from 'react-native';
import useForm from '../../hooks/useForm';
import useLocale from '../../hooks/useLocale';
import useToday from '../../hooks/useToday';
import { describePlaceInMonth, describeRhythm } from '../../i18n/describeRepeat';
import { parseDraft } from '../../services/schemas/fields';
import { repeatSchema } from '../../services/schemas/task';
import { closeSheet } from '../../store/overlays';
import { LAST_DAY } from '../../utils/days';
import { MONTHLY_PLACES, PLAIN_REPEAT, REPEAT_UNITS, weekdayRank } from '../../utils/rules/repeat';
import { previewDays, ruleFrom } from '../../utils/rules/taskDraft';
import { capitalize } from '../../utils/text';
import Button from '../common/Button';
import ChoiceField from '../common/form/ChoiceField';
import DateTimeField from '../common/form/DateTimeField';
import NumberField from '../common/form/NumberField';
import SwitchRow from '../common/form/SwitchRow';
import Text from '../common/Text';
import WeekdaysField from './WeekdaysField';

const toDraft = ({ every, until, ...choices }) => ({
  ...choices,
  every: String(every),
  until: until === LAST_DAY ? '' : until,
});

function Preview({ rule }) {
  const locale = useLocale();
  const today = useToday();
  const days = previewDays(rule).map((day) => locale.format.dayFrom(today, day));
  return (
    <View aria-live="polite" className="rounded-field bg-accent-tint px-3 py-2">
      <Text variant="strong">{describeRhythm(rule, locale)}</Text>
      <Text variant="note">
        {locale.t(rule.afterDone ? 'repeat.nextIfOnTime' : 'repeat.next', { days: days.join(' · ') })}
      </Text>
    </View>
  );
}

function RuleFields({ form, anchorDay }) {
  const locale = useLocale();
  const { t } = locale;
  const { unit, afterDone } = form.draft;
  // A fifth Friday is the last one.
  const places = MONTHLY_PLACES.filter((place) => place !== 'nthWeekday' || weekdayRank(anchorDay) < 5);

  return (
    <>
      {unit === 'week' && !afterDone && <WeekdaysField anchorDay={anchorDay} {...form.field('weekdays')} />}
      {unit === 'month' && !afterDone && (
        <ChoiceField
          label={t('repeat.dayOfMonth')}
          options={places}
          titleOf={(monthly) => capitalize(describePlaceInMonth({ monthly, anchorDay }, locale))}
          {...form.field('monthly')}
        />
      )}
      <View className="flex-row gap-2">
        <NumberField
          label={t('repeat.interval')}
          hint={t(`repeat.periods.${unit}`)}
          {...form.field('every')}
          className="flex-1"
        />
        <DateTimeField
          mode="date"
          label={t('repeat.until')}
          clearLabel={t('repeat.noEnd')}
          {...form.field('until')}
          className="flex-2"
        />
      </View>
      <SwitchRow label={t('repeat.fromDone')} {...form.field('afterDone')} />
    </>
  );
}

/** `onDone` gets the task's new `repeat`, or null. */
export default function RepeatSheet({ date, ruleBefore, repeat, onDone }) {
  const { t } = useLocale();
  const schema = repeatSchema(date, ruleBefore);
  const form = useForm(
    toDraft(repeat ?? { ...PLAIN_REPEAT, unit: null }),
    async (draft) => draft.unit && parseDraft(schema, draft),
  );
  const parsed = schema.safeParse(form.draft).data;
  const rule = parsed && ruleFrom(date, parsed, ruleBefore);

  function finish(chosen) {
    closeSheet();
    onDone(chosen);
  }

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3">
        <ChoiceField
          options={[null, ...REPEAT_UNITS]}
          titleOf={(unit) => t(`repeat.units.${unit ?? 'never'}`)}
          {...form.field('unit')}
        />
        {form.draft.unit && <RuleFields form={form} anchorDay={rule?.anchorDay ?? date} />}
      </ScrollView>
      {rule && <Preview rule={rule} />}
      <Button title={t('common.done')} onPress={() => form.submit(finish)} />
    </>
  );
}
