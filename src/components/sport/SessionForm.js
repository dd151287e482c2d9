import { ScrollView, View } from 'react-native';
import useForm from '../../hooks/useForm';
import useLiveQuery from '../../hooks/useLiveQuery';
import { NOT_SAVED } from '../../services/failures';
import { planSession } from '../../services/sessions';
import { readWorkout } from '../../services/workouts';
import Loaded from '../common/Loaded';
import Text from '../common/Text';
import { confirmReplace } from '../common/week/cells';
import SlotForm from '../common/week/SlotForm';
import workoutCatalogue from './workoutCatalogue';

async function saveCell(cell, draft) {
  const { plan } = cell;
  const erasesRecord = plan?.done && draft.workoutId !== plan.workoutId;
  return erasesRecord && !(await confirmReplace(plan, plan.kcalBurned))
    ? NOT_SAVED
    : planSession(cell, draft);
}

function Exercises({ workoutId }) {
  const renderExercise = ({ id, name, sets, reps, seconds }) => (
    <View key={id} className="flex-row gap-3">
      <Text className="flex-1">{name}</Text>
      <Text tone="muted">
        {[sets && `${sets} ×`, reps, seconds && `${seconds} s`].filter(Boolean).join(' ')}
      </Text>
    </View>
  );
  return (
    <Loaded result={useLiveQuery(readWorkout, workoutId)}>
      {({ exercises }) =>
        exercises.length > 0 && (
          <ScrollView
            tabIndex={0}
            className="max-h-40 grow-0 rounded-field bg-page"
            contentContainerClassName="gap-1 p-3"
          >
            {exercises.map(renderExercise)}
          </ScrollView>
        )
      }
    </Loaded>
  );
}

export default function SessionForm({ cell, draft, ...props }) {
  const form = useForm(draft ?? { workoutId: cell.plan?.workoutId ?? null }, (chosen) =>
    saveCell(cell, chosen),
  );
  const { workoutId } = form.draft;
  return (
    <SlotForm form={form} choiceName="workoutId" catalogue={workoutCatalogue} plan={cell.plan} {...props}>
      {workoutId && <Exercises workoutId={workoutId} />}
    </SlotForm>
  );
}
