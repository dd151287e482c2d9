import { useState } from 'react';
import { View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import { endFollowing, withAllDay } from '../../utils/rules/eventDraft';
import { hasOwnRule, RECURRENCES } from '../../utils/rules/recurrence';
import ChoiceField from '../common/form/ChoiceField';
import DateTimeField from '../common/form/DateTimeField';
import SwitchRow from '../common/form/SwitchRow';

export default function EventTimesFields({ form }) {
  const { t } = useLocale();
  const { draft } = form;
  const [asOpened] = useState(draft);
  const [chosenEnds, setChosenEnds] = useState([]);

  function change(name, value) {
    const chosen = name.startsWith('end') ? [...chosenEnds, name] : chosenEnds;
    setChosenEnds(chosen);
    form.change({ [name]: value, ...endFollowing({ ...draft, [name]: value }, asOpened, chosen) });
  }

  const renderField = (name, mode) => (
    <DateTimeField
      mode={mode}
      label={t(`calendar.${name}`)}
      {...form.field(name)}
      onChange={(value) => change(name, value)}
      className={mode === 'date' ? 'flex-7' : 'flex-6'}
    />
  );

  return (
    <>
      <SwitchRow
        label={t('calendar.allDay')}
        value={draft.allDay}
        onChange={(allDay) => form.change(withAllDay(allDay, draft))}
      />
      {['start', 'end'].map((side) => (
        <View key={side} className="flex-row gap-2">
          {renderField(`${side}Date`, 'date')}
          {!draft.allDay && renderField(`${side}Time`, 'time')}
        </View>
      ))}
      <ChoiceField
        label={t('calendar.repeat')}
        options={RECURRENCES}
        titleOf={(recurrence) => t(`calendar.recurrences.${recurrence}`)}
        hint={hasOwnRule(draft) && draft.endDate > draft.startDate && t('calendar.endDateHint')}
        {...form.field('recurrence')}
      />
      {hasOwnRule(draft) && (
        <DateTimeField
          mode="date"
          label={t('repeat.until')}
          clearLabel={t('repeat.noEnd')}
          {...form.field('until')}
        />
      )}
    </>
  );
}
