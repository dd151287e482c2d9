import useForm from '../../hooks/useForm';
import useLocale from '../../hooks/useLocale';
import { deleteQuest, saveQuest } from '../../services/quests';
import { DIFFICULTIES, QUEST_XP } from '../../utils/rules/xp';
import DeleteButton from '../common/DeleteButton';
import ChoiceField from '../common/form/ChoiceField';
import Form from '../common/form/Form';
import NoteField from '../common/form/NoteField';
import TextField from '../common/form/TextField';

const BLANK_QUEST = { title: '', difficulty: 'easy', description: '' };

export default function QuestForm({ quest }) {
  const { t } = useLocale();
  const form = useForm(quest ?? BLANK_QUEST, (draft) => saveQuest(draft, quest?.id));
  const isCompleted = quest?.status === 'completed';

  return (
    <Form form={form}>
      <TextField label={t('common.title')} autoFocus={!quest} {...form.field('title')} />
      <ChoiceField
        label={t('quests.difficulty')}
        options={DIFFICULTIES}
        titleOf={(difficulty) => t(`quests.difficulties.${difficulty}`)}
        isLocked={isCompleted}
        hint={isCompleted ? t('quests.locked') : t('quests.awards', { xp: QUEST_XP[form.draft.difficulty] })}
        {...form.field('difficulty')}
      />
      <NoteField label={t('quests.description')} {...form.field('description')} />
      {quest && (
        <DeleteButton
          name={quest.title}
          message={isCompleted ? t('quests.keepsXp') : undefined}
          form={form}
          onDelete={() => deleteQuest(quest.id)}
        />
      )}
    </Form>
  );
}
