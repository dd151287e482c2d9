import EditorScreen from '../../src/components/common/form/EditorScreen';
import WorkoutForm from '../../src/components/sport/WorkoutForm';
import { readWorkout } from '../../src/services/workouts';

export default function WorkoutFormRoute() {
  return (
    <EditorScreen module="workouts" query={readWorkout}>
      {(workout) => <WorkoutForm workout={workout} />}
    </EditorScreen>
  );
}
