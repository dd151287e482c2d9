import { router } from 'expo-router';
import useLocale from '../../hooks/useLocale';
import Button from './Button';
import confirmDelete from './confirmDelete';

/** Deletes what the screen shows, after asking, and leaves the screen. */
export default function DeleteButton({ name, message, form, onDelete }) {
  const { t } = useLocale();

  async function deleteAndLeave() {
    await onDelete();
    form?.finish();
    router.back();
  }

  return (
    <Button
      kind="remove"
      icon="trash-outline"
      title={t('common.delete')}
      label={t('common.deleteNamed', { name })}
      onPress={() => confirmDelete({ name, message, onDelete: deleteAndLeave })}
    />
  );
}
