import { router } from 'expo-router';
import useLocale from '../../hooks/useLocale';
import Button from './Button';
import confirmDelete from './confirmDelete';

/** Deletes what the screen shows, after asking, and leaves the screen. */
export default function DeleteButton({ form, onDelete, ...question }) {
  const { t } = useLocale();

  async function deleteAndLeave(scope) {
    await onDelete(scope);
    form?.finish();
    router.back();
  }

  return (
    <Button
      kind="remove"
      icon="trash-outline"
      title={t('common.delete')}
      label={t('common.deleteNamed', { name: question.name })}
      onPress={() => confirmDelete({ ...question, onDelete: deleteAndLeave })}
    />
  );
}
