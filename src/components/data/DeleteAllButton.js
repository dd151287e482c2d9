import useLocale from '../../hooks/useLocale';
import { attempt } from '../../services/failures';
import { deleteEverything } from '../../services/lifecycle';
import Button from '../common/Button';
import confirmStep from './confirmStep';

async function deleteAll() {
  if ((await confirmStep('deleteAll')) && (await confirmStep('deleteForGood'))) await deleteEverything();
}

export default function DeleteAllButton() {
  const { t } = useLocale();
  return (
    <Button
      kind="remove"
      icon="trash-outline"
      title={t('settings.data.deleteAll')}
      onPress={() => attempt(deleteAll(), 'failures.general')}
    />
  );
}
