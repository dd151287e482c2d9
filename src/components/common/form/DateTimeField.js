import { Keyboard } from 'react-native';
import useLocale from '../../../hooks/useLocale';
import useToday from '../../../hooks/useToday';
import Text from '../Text';
import Touchable from '../Touchable';
import Clearable from './Clearable';
import Field, { inputFrame } from './Field';
import openPicker from './openPicker';

/** `mode` is 'date', for a YYYY-MM-DD value, or 'time', for HH:mm. No value is ''. */
export default function DateTimeField({ mode, value, onChange, clearLabel, ...field }) {
  const { label, error } = field;
  const { t, format } = useLocale();
  const today = useToday();
  const show = () => (mode === 'date' ? format.dayFrom(today, value) : format.time(value));
  const text = value ? show() : t('common.notSet');

  function pick() {
    Keyboard.dismiss();
    openPicker({ mode, title: label, value, onPick: onChange });
  }

  return (
    <Field {...field}>
      <Clearable clearLabel={clearLabel} value={value} onChange={onChange}>
        <Touchable
          label={`${label}, ${text}`}
          onPress={pick}
          className={`justify-center ${inputFrame(error)}`}
        >
          <Text variant="input" tone={value ? 'body' : 'muted'}>
            {text}
          </Text>
        </Touchable>
      </Clearable>
    </Field>
  );
}
