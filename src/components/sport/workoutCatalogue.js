import { countSessions, deleteWorkout, readWorkouts } from '../../services/workouts';
import { kcalBurnedBy } from '../../utils/rules/calories';

export default {
  route: 'workout',
  scope: 'workouts',
  icon: 'barbell-outline',
  query: readWorkouts,
  detailOf: (workout, t) =>
    t('workouts.detail', {
      minutes: workout.durationMin,
      intensity: t(`workouts.intensities.${workout.intensity}`),
      kcal: kcalBurnedBy(workout),
    }),
  countUses: countSessions,
  remove: deleteWorkout,
};
