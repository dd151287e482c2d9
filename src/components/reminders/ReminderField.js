import { View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import useNextRing from '../../hooks/useNextRing';
import { useMoment } from '../../store/moment';
import ChoiceField from '../common/form/ChoiceField';
import { describeInstant, describeOffset } from './describe';
import ObstacleNotice from './ObstacleNotice';

/** The choice among `offsets`, and what will come of it: the next of `remindersIn(zone)`, or else `silence`. */
export default function ReminderField({ kind, offsets, hasTime, remindersIn, silence, value, onChange }) {
  const locale = useLocale();
  const { t } = locale;
  const moment = useMoment();
  const { ringsAt, obstacle } = useNextRing(kind, remindersIn);

  function outlook() {
    if (value === null) return null;
    if (ringsAt === null) return silence ?? t('reminders.passed');
    return obstacle ? null : t('reminders.rings', { when: describeInstant(ringsAt, moment, locale) });
  }

  return (
    <View className="gap-2">
      {ringsAt !== null && <ObstacleNotice obstacle={obstacle} />}
      <ChoiceField
        isOneRow
        label={t('reminders.label')}
        options={[null, ...offsets]}
        titleOf={(minutes) => describeOffset(minutes, hasTime, t)}
        hint={outlook()}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}
