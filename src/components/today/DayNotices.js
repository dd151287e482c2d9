import { router } from 'expo-router';
import useLocale from '../../hooks/useLocale';
import useObstacle from '../../hooks/useObstacle';
import Notice from '../common/Notice';
import { BackupSuggestion, FolderGoneNotice } from '../data/BackupNotices';
import ObstacleNotice from '../reminders/ObstacleNotice';
import useDay from './useDay';

// Nobody sets a workout's reminder, so only the Sport tab speaks of it.
const SET_BY_HAND = ['task', 'event'];

export default function DayNotices() {
  const { t } = useLocale();
  const leftoverCount = useDay((day) => day.leftoverCount);
  return (
    <>
      <ObstacleNotice obstacle={useObstacle(SET_BY_HAND)} />
      {leftoverCount > 0 && (
        <Notice
          icon="time-outline"
          text={t('tasks.leftovers', { count: leftoverCount })}
          action={{ label: t('tasks.review'), onPress: () => router.navigate('/task/review') }}
        />
      )}
      <FolderGoneNotice />
      <BackupSuggestion />
    </>
  );
}
