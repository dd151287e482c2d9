import useForm from '../../hooks/useForm';
import { planSession } from '../../services/sessions';
import SlotForm from '../common/week/SlotForm';
import workoutCatalogue from './workoutCatalogue';

export default function SessionForm({ cell, onClear }) {
  const form = useForm({ workoutId: cell.plan?.workoutId ?? null }, (draft) => planSession(cell, draft));
  return (
    <SlotForm form={form} choice={form.field('workoutId')} catalogue={workoutCatalogue} onClear={onClear} />
  );
}
