import useLiveQuery from '../../hooks/useLiveQuery';
import useLocale from '../../hooks/useLocale';
import { readProfile } from '../../services/profile';
import { useMoment } from '../../store/moment';
import { useReminderStatus } from '../../store/reminderStatus';
import { isDay, isTime } from '../../utils/days';
import { REMINDER_OFFSETS, ringInstant } from '../../utils/rules/reminders';
import { instantAt } from '../../utils/zones';
import ChoiceField from '../common/form/ChoiceField';
import { describeInstant } from './describeInstant';
import PermissionNotice from './PermissionNotice';

/** The choice of offset, and what will come of it. `startsOn` is { day, time }, or null where `hint` says it. */
export default function ReminderField({ setting, startsOn, hint, isLocked, value, onChange }) {
  const locale = useLocale();
  const { t } = locale;
  const moment = useMoment();
  const isAllowed = useReminderStatus((status) => status.permission === 'granted');
  const profile = useLiveQuery(readProfile).data;

  function outlook() {
    if (isLocked) return hint;
    if (value === null) return t('reminders.noneChosen');
    if (!isAllowed) return t('reminders.blocked');
    if (profile && !profile[setting]) return t('reminders.switchedOff');
    if (!isDay(startsOn?.day) || !isTime(startsOn.time)) return hint;
    const fireAt = ringInstant(instantAt(startsOn.day, startsOn.time, moment.zone), value, moment.zone);
    if (fireAt <= moment.now) return t('reminders.passed');
    return t('reminders.rings', { when: describeInstant(fireAt, moment, locale) });
  }

  return (
    <>
      <ChoiceField
        label={t('reminders.label')}
        options={[null, ...REMINDER_OFFSETS]}
        titleOf={(minutes) => t(`reminders.offsets.${minutes ?? 'none'}`)}
        lead={outlook()}
        isLocked={isLocked}
        value={value}
        onChange={onChange}
      />
      {value !== null && <PermissionNotice />}
    </>
  );
}
