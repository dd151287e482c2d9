import useForm from '../../hooks/useForm';
import useLocale from '../../hooks/useLocale';
import { saveWorkout } from '../../services/workouts';
import { INTENSITIES, MAX_EXERCISES } from '../../utils/rules/calories';
import ChoiceField from '../common/form/ChoiceField';
import Form from '../common/form/Form';
import NumberField from '../common/form/NumberField';
import RowsField from '../common/form/RowsField';
import TextField from '../common/form/TextField';

const BLANK_WORKOUT = { name: '', durationMin: '30', intensity: 'medium', exercises: [] };
const COUNTS = ['sets', 'reps', 'seconds'];
const EXERCISE_ROWS = {
  name: 'exercises',
  scope: 'workouts.exercises',
  blankRow: { name: '', sets: '', reps: '', seconds: '' },
  max: MAX_EXERCISES,
  columns: [
    { name: 'name', className: 'flex-1' },
    ...COUNTS.map((name) => ({ name, className: 'w-13', inputMode: 'numeric' })),
  ],
};

const toDraft = (workout, { editable }) => ({
  ...workout,
  durationMin: editable(workout.durationMin),
  exercises: workout.exercises.map((exercise) => ({
    ...exercise,
    ...Object.fromEntries(COUNTS.map((count) => [count, editable(exercise[count])])),
  })),
});

export default function WorkoutForm({ workout }) {
  const { t, format } = useLocale();
  const form = useForm(workout ? toDraft(workout, format) : BLANK_WORKOUT, (draft) =>
    saveWorkout(draft, workout?.id),
  );

  return (
    <Form form={form}>
      <TextField label={t('common.name')} autoFocus={!workout} {...form.field('name')} />
      <NumberField label={t('workouts.duration')} {...form.field('durationMin')} />
      <ChoiceField
        label={t('workouts.intensity')}
        options={INTENSITIES}
        titleOf={(intensity) => t(`workouts.intensities.${intensity}`)}
        {...form.field('intensity')}
      />
      <RowsField form={form} layout={EXERCISE_ROWS} />
    </Form>
  );
}
