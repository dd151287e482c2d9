import { useState } from 'react';
import { PixelRatio, View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import { useMoment } from '../../store/moment';
import { isPastDue } from '../../utils/rules/tasks';
import CheckRow from '../common/CheckRow';
import Icon from '../common/Icon';
import RowTime from '../common/RowTime';
import useTaskMarks from './useTaskMarks';

const MARK_WIDTH = 16;
const MARKS_ABREAST = 2;

/** It keeps the room of a bell that has gone, or a tick could rewrap the title and shift the rows below. */
function Marks({ marks }) {
  const [most, setMost] = useState(marks.length);
  if (marks.length > most) setMost(marks.length);
  return (
    most > 0 && (
      <View
        className="flex-row-reverse flex-wrap gap-0.5"
        style={{ width: MARK_WIDTH * Math.min(most, MARKS_ABREAST) }}
      >
        {marks.map(({ icon, tone }) => (
          <Icon key={icon} name={icon} size={14} tone={tone} />
        ))}
      </View>
    )
  );
}

export default function TaskCheckbox({ task, isAway, isNext, ...props }) {
  const { t, format } = useLocale();
  const marks = useTaskMarks(task);
  const isLate = useMoment(({ today, time }) => !isAway && !task.done && isPastDue(task, today, time));

  const time = task.time && format.time(task.time);
  const status = (isLate && 'late') || (isNext && 'next');
  const label = [task.title, time, ...marks.map((mark) => mark.label), status && t(`tasks.${status}`)];
  // Beside large text they would leave the title no room for one word.
  const isTextLarge = PixelRatio.getFontScale() > 1.2;
  const details = (
    <View className="flex-row items-center gap-0.5">
      <Marks marks={marks} />
      {time && <RowTime text={time} status={status} isBelowTitle={isTextLarge} />}
    </View>
  );

  return (
    <CheckRow
      title={task.title}
      label={label.filter(Boolean).join(', ')}
      isChecked={task.done}
      trailing={!isTextLarge && details}
      className="flex-1 self-stretch pl-3.5"
      {...props}
    >
      {isTextLarge && details}
    </CheckRow>
  );
}
