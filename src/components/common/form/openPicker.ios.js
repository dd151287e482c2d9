import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { View } from 'react-native';
import useColors from '../../../hooks/useColors';
import useLocale from '../../../hooks/useLocale';
import { closeSheet, openSheet } from '../../../store/overlays';
import Button from '../Button';
import { fromPickerDate, PICKER_ZONE, toPickerDate } from './pickerValue';

function Picker({ mode, value, onPick }) {
  const { t, format } = useLocale();
  const { accent } = useColors();
  const [date, setDate] = useState(() => toPickerDate(mode, value));

  function finish() {
    closeSheet();
    onPick(fromPickerDate(mode, date));
  }

  return (
    <>
      <View className="items-center">
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={date}
          timeZoneName={PICKER_ZONE}
          // A locale would override the phone's 12- or 24-hour setting, so only dates get one.
          locale={mode === 'date' ? format.tag : undefined}
          accentColor={accent}
          onValueChange={(_event, picked) => setDate(picked)}
        />
      </View>
      <Button title={t('common.done')} onPress={finish} />
    </>
  );
}

export default function openPicker({ title, ...props }) {
  openSheet(title, <Picker {...props} />);
}
