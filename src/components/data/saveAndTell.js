import { saveBackup } from '../../services/backup/saving';
import { attempt } from '../../services/failures';
import { currentLocale } from '../../store/preferences';
import { postToast } from '../../store/toasts';
import { IS_BROWSER } from '../../utils/platform';

export default async function saveAndTell() {
  if (!(await attempt(saveBackup(), 'failures.backup'))) return;
  postToast({ message: currentLocale().t(IS_BROWSER ? 'backup.downloaded' : 'backup.saved') });
}
