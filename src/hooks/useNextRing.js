import { useMoment } from '../store/moment';
import { useReminderStatus } from '../store/reminderStatus';
import { nextRing } from '../utils/rules/reminders';

/** The instant of the next of `remindersIn(zone)`, or null. It comes to nothing while there is an `obstacle`. */
export default function useNextRing(kind, remindersIn) {
  const obstacle = useReminderStatus(({ obstacles }) => obstacles[kind] ?? null);
  const rungIds = useReminderStatus((status) => status.rungIds);
  const ringsAt = useMoment(({ now, zone }) => nextRing(remindersIn(zone), { now, rungIds })?.fireAt ?? null);
  return { ringsAt, obstacle };
}
