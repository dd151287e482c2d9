import { router } from 'expo-router';
import { View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import useToday from '../../hooks/useToday';
import { closeForm } from '../../services/navigation';
import { postToast } from '../../store/toasts';
import { repeatChoice } from '../../utils/rules/taskDraft';
import Button from '../common/Button';
import Card from '../common/Card';
import Form from '../common/form/Form';
import ListField from '../common/form/ListField';
import ListOffer from '../common/form/ListOffer';
import NoteField from '../common/form/NoteField';
import SwitchRow from '../common/form/SwitchRow';
import RepeatRow from './RepeatRow';
import TaskReminderField from './TaskReminderField';
import TitleReading, { describeLine } from './TitleReading';
import useTaskForm, { BLANK_TASK } from './useTaskForm';
import WhenFields from './WhenFields';

/** `opened` is null for a new task, which goes to `day` unless it says otherwise. */
export default function TaskForm({ opened, day }) {
  const locale = useLocale();
  const { t, format } = locale;
  const today = useToday();
  const { form, task, titles, taskOfLine } = useTaskForm(opened, day);
  const fieldOf = (name) => ({ ...form.field(name), value: task[name] });
  const keepAsText = () => form.change({ readsTitle: false });

  const save = () => (form.isStartedOver ? router.back() : form.submit(closeForm));

  function startOver(saved) {
    form.startOver({ ...BLANK_TASK, day: form.draft.date || form.draft.day }, 'title');
    if (saved) {
      postToast({
        message: t('tasks.added', { title: saved.title, day: format.theDay(today, saved.date) }),
      });
    }
  }

  const addAnother = !opened && (
    <Button
      kind="outline"
      title={t('tasks.saveAndAdd')}
      onPress={() => (form.isStartedOver ? startOver() : form.submit(startOver))}
      className="shrink"
    />
  );

  return (
    <Form form={form} onSave={save} secondButton={addAnother}>
      <View className="gap-2">
        <ListField
          label={t('common.title')}
          placeholder={opened ? undefined : t('tasks.example')}
          autoFocus={!opened}
          onSubmit={save}
          {...form.field('title')}
          onChange={(title) => form.change({ title, ...(title === '' && { readsTitle: !opened }) })}
        />
        <TitleReading task={task} onDecline={keepAsText} />
        {titles && (
          <ListOffer
            items={titles}
            wordingOf={(line) => describeLine(taskOfLine(line), today, locale)}
            label={t('tasks.addMany', { number: titles.length })}
            onAccept={save}
            onDecline={keepAsText}
          />
        )}
      </View>
      <WhenFields date={fieldOf('date')} time={fieldOf('time')} />
      <TaskReminderField task={task} opened={opened} onChange={form.field('reminderMin').onChange} />
      <Card className="gap-1 px-4 py-1.5">
        <RepeatRow
          date={task.date}
          ruleBefore={opened?.rule}
          {...fieldOf('repeat')}
          onChange={(repeat) => form.change(repeatChoice(repeat, form.draft, task))}
        />
        {task.reminderMin !== null && (
          <SwitchRow
            icon="alarm-outline"
            label={t('tasks.keepReminding')}
            hint={task.keepsReminding && t('tasks.keepRemindingHint')}
            {...form.field('keepsReminding')}
          />
        )}
        <SwitchRow icon="star-outline" label={t('tasks.important')} {...form.field('important')} />
      </Card>
      <NoteField label={t('tasks.note')} placeholder={t('tasks.noteExample')} {...form.field('note')} />
    </Form>
  );
}
