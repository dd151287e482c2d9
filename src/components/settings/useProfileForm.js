import useForm from '../../hooks/useForm';
import useLocale from '../../hooks/useLocale';
import { saveProfile } from '../../services/profile';

/** The profile's typed fields, which onboarding and Settings share. */
export default function useProfileForm(profile) {
  const { editable } = useLocale().format;
  const draft = {
    goalType: profile.goalType,
    dailyKcalTarget: editable(profile.dailyKcalTarget),
    startWeightKg: editable(profile.startWeightKg),
    targetWeightKg: editable(profile.targetWeightKg),
    defaultPeople: editable(profile.defaultPeople),
    morningTime: profile.morningTime,
    eveningTime: profile.eveningTime,
  };
  return useForm(draft, saveProfile);
}
