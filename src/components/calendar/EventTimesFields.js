import { useState } from 'react';
import { View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import { clockLength, endAfter } from '../../utils/rules/eventTimes';
import { RECURRENCES } from '../../utils/rules/recurrence';
import ChoiceField from '../common/form/ChoiceField';
import DateTimeField from '../common/form/DateTimeField';
import SwitchRow from '../common/form/SwitchRow';

export default function EventTimesFields({ form }) {
  const { t } = useLocale();
  const { draft } = form;
  // Remembered apart from the draft, which holds no length while a date is half typed.
  const [length, setLength] = useState(() => clockLength(draft));

  const changeStart = (start) => form.change({ ...start, ...endAfter({ ...draft, ...start }, length) });

  function changeEnd(end) {
    const typedLength = clockLength({ ...draft, ...end });
    if (typedLength >= 0) setLength(typedLength);
    form.change({ endDate: draft.endDate, endTime: draft.endTime, ...end });
  }

  const renderField = (name, mode, change) => (
    <DateTimeField
      mode={mode}
      label={t(`calendar.${name}`)}
      {...form.field(name)}
      onChange={(value) => change({ [name]: value })}
      className={mode === 'date' ? 'flex-7' : 'flex-6'}
    />
  );

  return (
    <>
      <SwitchRow label={t('calendar.allDay')} {...form.field('allDay')} />
      <View className="flex-row gap-2">
        {renderField('startDate', 'date', changeStart)}
        {!draft.allDay && renderField('startTime', 'time', changeStart)}
      </View>
      <View className="flex-row gap-2">
        {renderField('endDate', 'date', changeEnd)}
        {!draft.allDay && renderField('endTime', 'time', changeEnd)}
      </View>
      <ChoiceField
        label={t('calendar.repeat')}
        options={RECURRENCES}
        titleOf={(recurrence) => t(`calendar.recurrences.${recurrence}`)}
        {...form.field('recurrence')}
      />
    </>
  );
}
