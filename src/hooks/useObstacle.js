import { useReminderStatus } from '../store/reminderStatus';

/** What keeps a waiting reminder of one of these kinds from ringing, if anything does. */
export default function useObstacle(kinds) {
  return useReminderStatus(
    ({ obstacles, blockedKinds }) => obstacles[kinds.find((kind) => blockedKinds.includes(kind))],
  );
}
