import useLocale from '../../hooks/useLocale';
import useToday from '../../hooks/useToday';
import { describeRepeat } from '../../i18n/describeRepeat';
import { openSheet } from '../../store/overlays';
import { isDay } from '../../utils/days';
import { ruleFrom } from '../../utils/rules/taskDraft';
import Field from '../common/form/Field';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import RepeatSheet from './RepeatSheet';

/** Says how a task repeats from `date`, and opens the sheet that changes it. */
export default function RepeatRow({ date, ruleBefore, value, onChange, ...field }) {
  const locale = useLocale();
  const today = useToday();
  const start = isDay(date) ? date : today;
  const title = locale.t('repeat.title');
  const words = describeRepeat(value && ruleFrom(start, value, ruleBefore), today, locale);
  const sheet = <RepeatSheet date={start} ruleBefore={ruleBefore} repeat={value} onDone={onChange} />;

  return (
    <Field {...field}>
      <Touchable
        label={`${title}, ${words}`}
        onPress={() => openSheet(title, sheet)}
        className="min-h-11 flex-row items-center gap-3"
      >
        <Icon name="repeat" size={20} tone="accent" />
        <Text variant="input">{title}</Text>
        <Text variant="strong" tone="muted" className="flex-1 py-1 text-right">
          {words}
        </Text>
        <Icon name="chevron-forward" size={16} tone="muted" />
      </Touchable>
    </Field>
  );
}
