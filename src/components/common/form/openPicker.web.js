import { useRef, useState } from 'react';
import useLocale from '../../../hooks/useLocale';
import { closeSheet, openSheet } from '../../../store/overlays';
import { isDay } from '../../../utils/days';
import Button from '../Button';
import DateTimeField from './DateTimeField';

function DayPicker({ value, onPick }) {
  const { t } = useLocale();
  const [day, setDay] = useState(value);
  const [isRefused, setIsRefused] = useState(false);
  const isTyping = useRef(false);

  function finish(picked) {
    if (!isDay(picked)) return setIsRefused(true);
    closeSheet();
    onPick(picked);
  }

  // Each keystroke makes another valid date, so typing waits for Enter; a click in the calendar does not.
  function change(picked) {
    setDay(picked);
    if (!isTyping.current) finish(picked);
  }

  function noteKey(event) {
    isTyping.current = true;
    if (event.key !== 'Enter') return;
    // The focus returns to the button that opened the picker, which the same key would press again.
    event.preventDefault();
    finish(day);
  }

  return (
    <>
      <DateTimeField
        mode="date"
        label={t('common.date')}
        value={day}
        error={isRefused && t('problems.notDay')}
        onChange={change}
        onKeyDown={noteKey}
      />
      <Button title={t('common.done')} onPress={() => finish(day)} />
    </>
  );
}

/** Only steppers open a picker on the web, where fields are the browser's own inputs. */
export default function openPicker({ title, value, onPick }) {
  openSheet(title, <DayPicker value={value} onPick={onPick} />);
}
