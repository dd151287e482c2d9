import { ScrollView } from 'react-native';
import useLocale from '../../hooks/useLocale';
import useToday from '../../hooks/useToday';
import { attempt } from '../../services/failures';
import { openForm, showScreen } from '../../services/navigation';
import { stopRepeating } from '../../services/tasks/moving';
import { closeSheet } from '../../store/overlays';
import { moveTargets } from '../../utils/rules/tasks';
import openPicker from '../common/form/openPicker';
import tellWhereSaved from '../common/form/tellWhereSaved';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { move, remove, takeOffDay } from './taskActions';

function Option({ icon, title, detail, tone, onPress }) {
  function choose() {
    closeSheet();
    onPress();
  }
  return (
    <Touchable
      label={detail ? `${title}, ${detail}` : title}
      onPress={choose}
      className="min-h-12 flex-row items-center gap-3 px-1"
    >
      <Icon name={icon} tone={tone} />
      <Text variant="input" tone={tone} className="flex-1">
        {title}
      </Text>
      {detail && (
        <Text variant="note" tone="muted">
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

function MoveOptions({ task }) {
  const { t, format } = useLocale();
  const today = useToday();
  const title = t('tasks.moveTo.anyDay');
  const pickDay = () =>
    openPicker({ mode: 'date', title, value: task.date, onPick: (day) => move(task, day) });
  return (
    <>
      {moveTargets(task, today).map(([name, day]) => (
        <Option
          key={name}
          icon={name === 'today' ? 'today-outline' : 'arrow-redo-outline'}
          title={t(`tasks.moveTo.${name}`)}
          detail={format.dayFrom(today, day)}
          onPress={() => move(task, day)}
        />
      ))}
      <Option icon="calendar-outline" title={title} onPress={pickDay} />
    </>
  );
}

/** `isAway` is for a list other than the task's own day. */
export default function TaskOptions({ task, isAway }) {
  const { t } = useLocale();
  const { id, date, note, seriesId, done } = task;
  const tellIfMoved = (saved) =>
    saved.date !== date && tellWhereSaved('/', { date: saved.date, task: saved.id });

  return (
    <ScrollView>
      {note !== '' && (
        <ScrollView nestedScrollEnabled tabIndex={0} className="mb-1 max-h-36 rounded-field bg-page">
          <Text selectable className="p-3">
            {note}
          </Text>
        </ScrollView>
      )}
      <Option
        icon="create-outline"
        title={t('common.edit')}
        onPress={() => openForm('task', { id }, tellIfMoved)}
      />
      {isAway && (
        <Option
          icon="list-outline"
          title={t('tasks.showDay')}
          onPress={() => showScreen('/', { date, task: id })}
        />
      )}
      {!done && <MoveOptions task={task} />}
      {seriesId && !done && (
        <Option icon="play-skip-forward-outline" title={t('tasks.skip')} onPress={() => takeOffDay(task)} />
      )}
      {seriesId && (
        <Option
          icon="stop-circle-outline"
          title={t('tasks.stop')}
          onPress={() => attempt(stopRepeating(id))}
        />
      )}
      <Option icon="trash-outline" tone="danger" title={t('common.delete')} onPress={() => remove(task)} />
    </ScrollView>
  );
}
