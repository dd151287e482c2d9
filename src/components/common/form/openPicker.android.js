import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { reportFailure } from '../../../services/failures';
import { currentLocale } from '../../../store/preferences';
import { fromPickerDate, PICKER_ZONE, toPickerDate } from './pickerValue';

const MONDAY = 1;

export default function openPicker({ mode, value, onPick }) {
  DateTimePickerAndroid.open({
    mode,
    value: toPickerDate(mode, value),
    timeZoneName: PICKER_ZONE,
    is24Hour: currentLocale().format.is24Hour,
    firstDayOfWeek: MONDAY,
    onValueChange: (_event, date) => onPick(fromPickerDate(mode, date)),
    onError: (error) => reportFailure(error, 'failures.general'),
  });
}
