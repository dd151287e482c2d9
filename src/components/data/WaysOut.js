import { View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import { startAfresh } from '../../services/backup/restoring';
import { attempt } from '../../services/failures';
import { cancelAllReminders } from '../../services/reminders/engine';
import Button from '../common/Button';
import confirmStep from './confirmStep';
import DeleteAllButton from './DeleteAllButton';
import RestoreButton from './RestoreButton';
import TakeBackButton from './TakeBackButton';

const ICON = 'refresh-outline';

async function confirmAfresh() {
  if (!(await confirmStep('afresh', ICON))) return;
  await startAfresh();
  await cancelAllReminders();
}

/** What can be done about data that cannot be read. */
export default function WaysOut() {
  const { t } = useLocale();
  return (
    <View className="gap-2 px-4 pb-4">
      <RestoreButton />
      <TakeBackButton />
      <Button
        kind="soft"
        icon={ICON}
        title={t('storage.steps.afresh.action')}
        onPress={() => attempt(confirmAfresh(), 'failures.general')}
      />
      <DeleteAllButton />
    </View>
  );
}
