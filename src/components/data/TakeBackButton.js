import useLocale from '../../hooks/useLocale';
import { returnToKept } from '../../services/backup/restoring';
import { attempt } from '../../services/failures';
import { usePreferences } from '../../store/preferences';
import Button from '../common/Button';
import confirmStep from './confirmStep';

export default function TakeBackButton() {
  const { t } = useLocale();
  const kept = usePreferences(({ databases }) => databases.kept);
  if (!kept?.canReturn) return null;
  const [step, icon] = kept.wasRestored ? ['redo', 'arrow-redo-outline'] : ['takeBack', 'arrow-undo-outline'];

  async function takeBack() {
    if (await confirmStep(step, icon)) await attempt(returnToKept(), 'failures.restore');
  }

  return <Button kind="soft" icon={icon} title={t(`backup.${step}`)} onPress={takeBack} />;
}
