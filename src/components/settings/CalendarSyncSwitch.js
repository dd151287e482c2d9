import useLocale from '../../hooks/useLocale';
import { IS_BROWSER } from '../../utils/platform';
import SwitchRow from '../common/form/SwitchRow';

export default function CalendarSyncSwitch(props) {
  const { t } = useLocale();
  const hint = t(IS_BROWSER ? 'calendar.reasons.unavailable' : 'calendar.syncHint');
  return <SwitchRow label={t('calendar.sync')} hint={hint} disabled={IS_BROWSER} {...props} />;
}
