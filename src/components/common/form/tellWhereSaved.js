import { showScreen } from '../../../services/navigation';
import { readMoment } from '../../../store/moment';
import { currentLocale } from '../../../store/preferences';
import { postToast } from '../../../store/toasts';

/** For something saved out of sight: a toast names its day, `params.date`, and leads there. */
export default function tellWhereSaved(pathname, params) {
  const { t, format } = currentLocale();
  postToast({
    message: t('common.savedFor', { day: format.theDay(readMoment().today, params.date) }),
    action: { label: t('common.view'), onPress: () => showScreen(pathname, params) },
  });
}
