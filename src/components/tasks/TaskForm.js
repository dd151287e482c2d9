import { router } from 'expo-router';
import { View } from 'react-native';
import useForm from '../../hooks/useForm';
import useLocale from '../../hooks/useLocale';
import useToday from '../../hooks/useToday';
import { saveTask } from '../../services/tasks';
import { postToast } from '../../store/toasts';
import { addDays } from '../../utils/days';
import { capitalize } from '../../utils/text';
import Button from '../common/Button';
import Chip from '../common/Chip';
import DateTimeField from '../common/form/DateTimeField';
import Form from '../common/form/Form';
import tellWhereSaved from '../common/form/tellWhereSaved';
import TextField from '../common/form/TextField';
import ReminderField from '../reminders/ReminderField';

const blankTask = (date) => ({ title: '', date, time: '', reminderMin: null });

const toDraft = ({ title, date, time, reminderMin }) => ({ title, date, time: time ?? '', reminderMin });

/** `day` is the day on the screen underneath. */
export default function TaskForm({ task, day }) {
  const { t, format } = useLocale();
  const today = useToday();
  const form = useForm(task ? toDraft(task) : blankTask(day), (draft) => saveTask(draft, task?.id));
  const { date, time, reminderMin } = form.draft;

  function changeTime(next) {
    if (next === '') form.change({ time: '', reminderMin: null });
    else form.change({ time: next, reminderMin: time === '' ? 0 : reminderMin });
  }

  const tellWhere = (saved) => tellWhereSaved('/', { date: saved.date, task: saved.id });

  const save = () =>
    form.submit((saved) => {
      router.back();
      if (saved.date !== (task?.date ?? day)) tellWhere(saved);
    });

  const saveAndAddAnother = () =>
    !form.isStartedOver &&
    form.submit((saved) => {
      form.startOver(blankTask(saved.date), 'title');
      if (saved.date === day) postToast({ message: t('tasks.added', { title: saved.title }) });
      else tellWhere(saved);
    });

  const addAnother = !task && (
    <Button kind="outline" title={t('tasks.saveAndAdd')} onPress={saveAndAddAnother} className="shrink" />
  );

  return (
    <Form form={form} onSave={save} secondButton={addAnother}>
      <TextField
        {...form.field('title')}
        label={t('common.title')}
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={save}
      />
      <View className="gap-2">
        <DateTimeField mode="date" label={t('common.date')} {...form.field('date')} />
        <View className="flex-row flex-wrap gap-2">
          {[today, addDays(today, 1)].map((shortcut) => (
            <Chip
              key={shortcut}
              title={capitalize(format.dayWord(today, shortcut))}
              isChosen={shortcut === date}
              onPress={() => form.change({ date: shortcut })}
            />
          ))}
        </View>
      </View>
      <View className="flex-row items-end gap-2">
        <DateTimeField
          mode="time"
          label={t('common.time')}
          {...form.field('time')}
          onChange={changeTime}
          className="flex-1"
        />
        {time !== '' && (
          <Button
            kind="text"
            title={t('tasks.clearTime')}
            onPress={() => changeTime('')}
            className="mb-1.5"
          />
        )}
      </View>
      <ReminderField
        setting="notifTasks"
        startsOn={task?.done ? null : { day: date, time }}
        isLocked={time === ''}
        hint={t(task?.done ? 'tasks.doneIsSilent' : 'tasks.needsTime')}
        {...form.field('reminderMin')}
      />
    </Form>
  );
}
